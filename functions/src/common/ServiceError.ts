/** A failure of an external service. `message` is safe to log: it has no recipient, URL or secret. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';

  constructor(
    readonly service: 'payment' | 'mail' | 'sms' | 'weather',
    description: string,
    readonly isPermanent = false,
  ) {
    super(`${service}: ${description}`);
  }
}
