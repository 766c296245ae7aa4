import { getEnvironment } from '@/core/server/environment';
import { AppError, type ErrorCode, type ErrorDetails } from '@/domain/common/errors';
import {
  type OperationInput,
  type OperationName,
  type OperationResponse,
  OPERATIONS,
  toCallableRequest,
} from '@/domain/contract/operations';
import { REQUEST_TIMEOUT_MS } from '../timeout';
import { getIdToken } from './auth';

interface CallableBody<Result> {
  result?: Result;
  error?: { status: string; details?: unknown };
}

/** Converts a function's error body. A body without a code came from the network or the platform. */
export function parseErrorBody(body: unknown): AppError {
  const { code = 'unreachable', details } = (body ?? {}) as { code?: ErrorCode; details?: ErrorDetails };
  return new AppError(code, details);
}

/**
 * Uses the documented callable protocol instead of `httpsCallable`, which cannot abort a request.
 * Android runs five requests per host at a time, so abandoned ones would block an SOS retry.
 */
async function postCallable<Result>(
  url: string,
  data: unknown,
  token: string | null,
): Promise<CallableBody<Result>> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ data }),
      signal: abortController.signal,
    });
    return await response.json();
  } catch {
    throw new AppError('unreachable');
  } finally {
    clearTimeout(timer);
  }
}

export async function invokeCallable<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): Promise<OperationResponse<Name>> {
  const { callableName, data } = toCallableRequest(operation, input);
  const token = OPERATIONS[operation].access === 'guest' ? null : (await getIdToken()).token;
  const { result, error } = await postCallable<OperationResponse<Name>>(
    `${getEnvironment().functionsUrl}/${callableName}`,
    data,
    token,
  );
  if (result) return result;
  throw error?.status === 'UNAUTHENTICATED'
    ? new AppError('unauthenticated')
    : parseErrorBody(error?.details);
}
