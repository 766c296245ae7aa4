import type { Channel } from '@/domain/system';

/** A failure of an external service. `message` is safe to log: it has no recipient, URL or secret. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly service: Channel,
    readonly description: string,
    /** Set if this request can never succeed, although the service works. */
    readonly isPermanent = false,
  ) {
    super(`${service}: ${description}`);
  }
}
