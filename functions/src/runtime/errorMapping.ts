import type { Response } from 'express';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';
import { AppError, type ErrorCode } from '@/domain/common/errors';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import { DamagedDocumentError } from '../database/faults';

const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  account_deleted: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  busy: 'unavailable',
  payment_unavailable: 'unavailable',
  not_configured: 'internal',
  internal: 'internal',
};

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new AppError('invalid_input', { field: issue?.path.join('.'), reason: issue?.message });
}

/** Converts any failure to an AppError, and logs those that need the operator's attention. */
export function toAppError(error: unknown, endpoint: string): AppError {
  if (error instanceof DamagedDocumentError) return new AppError('record_damaged');
  if (!(error instanceof AppError) || error.code === 'not_configured')
    logFailure('request_failed', error, { endpoint });
  if (error instanceof AppError) return error;
  return new AppError(
    error instanceof ServiceError && error.service === 'payment' ? 'payment_unavailable' : 'internal',
  );
}

export function toHttpsError({ code, details }: AppError): HttpsError {
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', code, { code, details });
}

export function sendErrorResponse(response: Response, error: unknown, endpoint: string): void {
  const httpsError = toHttpsError(toAppError(error, endpoint));
  response.status(httpsError.httpErrorCode.status).json(httpsError.details);
}
