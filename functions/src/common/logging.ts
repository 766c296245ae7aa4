import * as logger from 'firebase-functions/logger';
import { AppError } from '@/domain/common/errors';
import { ServiceError } from './ServiceError';

type LogFields = Record<string, string | number>;

/** Omits the message of an unknown error, because libraries put input values in their messages. */
function describeError(error: unknown): LogFields {
  if (error instanceof AppError) return { errorCode: error.code, field: error.details.field ?? '' };
  if (error instanceof ServiceError) return { errorName: error.name, description: error.message };
  if (!(error instanceof Error)) return { errorName: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return {
    errorName: error.name,
    errorCode: 'code' in error ? String(error.code) : '',
    frames: frames.join('\n'),
  };
}

export function logFailure(event: string, error: unknown, fields: LogFields = {}): void {
  logger.write({ severity: 'ERROR', message: event, ...fields, ...describeError(error) });
}
