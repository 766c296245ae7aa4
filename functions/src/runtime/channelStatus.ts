import { hasErrorCode, isAppError } from '@/domain/common/errors';
import type { Channel } from '@/domain/system';
import { ServiceError } from '../common/ServiceError';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';

/** The cause of a failure in words that are safe to store: no recipient, URL or secret. */
export function describeFailure(error: unknown): string {
  if (error instanceof ServiceError) return error.description;
  if (isAppError(error) && error.code === 'not_configured')
    return `the setting ${error.details.field} is ${error.details.reason}`;
  return 'an unexpected error; see the log';
}

/** A null `description` records a success. The document is written only when its state changes. */
export async function setChannelStatus(
  unit: UnitOfWork,
  channel: Channel,
  description: string | null,
): Promise<void> {
  const status = await unit.find('channelStatuses', channel);
  if (status && (status.failure?.description ?? null) === description) return;
  const failure = description === null ? null : { since: status?.failure?.since ?? unit.now, description };
  unit.mergeUnconditionally('channelStatuses', channel, { id: channel, failure });
}

/** Records a failure of `request` that is the fault of the service or its settings, and throws it again. */
export async function trackFailure<Result>(
  database: Database,
  channel: Channel,
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    const isChannelFault =
      error instanceof ServiceError ? !error.isPermanent : hasErrorCode(error, 'not_configured');
    if (isChannelFault)
      await database.runAtomic((unit) => setChannelStatus(unit, channel, describeFailure(error)));
    throw error;
  }
}

/** Records the failure or the success of `request`. */
export async function trackChannel<Result>(
  database: Database,
  channel: Channel,
  request: () => Promise<Result>,
): Promise<Result> {
  const result = await trackFailure(database, channel, request);
  await database.runAtomic((unit) => setChannelStatus(unit, channel, null));
  return result;
}
