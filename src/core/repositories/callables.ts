import { type FunctionsError, getFunctions, httpsCallableFromURL } from 'firebase/functions';
import {
  type OperationInput,
  type OperationName,
  type OperationResponse,
  toCallableRequest,
} from '../models/contract';
import { AppError, type ErrorCode, type ErrorDetails } from '../models/errors';
import { getEnvironment } from '../ports/environment';
import { withTimeout } from './timeout';

/** Converts a function's error body. A body without a code came from the network or the platform. */
export function parseErrorBody(body: unknown): AppError {
  const { code = 'unreachable', details } = (body ?? {}) as { code?: ErrorCode; details?: ErrorDetails };
  return new AppError(code, details);
}

export async function invokeCallable<Name extends OperationName>(
  operation: Name,
  input: OperationInput<Name>,
): Promise<OperationResponse<Name>> {
  const { callableName, data } = toCallableRequest(operation, input);
  const url = `${getEnvironment().functionsUrl}/${callableName}`;
  try {
    return (
      await withTimeout(httpsCallableFromURL<unknown, OperationResponse<Name>>(getFunctions(), url)(data))
    ).data;
  } catch (error) {
    if (error instanceof AppError) throw error;
    const { code, details } = error as FunctionsError;
    throw code === 'functions/unauthenticated' ? new AppError('unauthenticated') : parseErrorBody(details);
  }
}
