import addTimeout from 'p-timeout';
import { CodedError } from './errors';

export const REQUEST_TIMEOUT_MS = 12_000;

/** Rejects with `unreachable` after `timeoutMs`, so that a hanging connection behaves like none. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return addTimeout(request, { milliseconds: timeoutMs, message: new CodedError('unreachable') });
}
