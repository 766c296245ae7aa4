import type { CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { AppError } from '@/domain/common/errors';
import {
  APP_VERSION_HEADER,
  MAX_REQUEST_BYTES,
  type OperationName,
  type OperationResponse,
  OPERATIONS,
} from '@/domain/contract';
import type { ServerContext } from '../runtime/context';
import { parseInput, toHttpsError } from '../runtime/errorMapping';
import { isUpdateRequired, parseAppVersion } from './appVersion';
import { runOperation } from './runOperation';

const envelopeSchema = z.object({
  operation: z.enum(Object.keys(OPERATIONS) as OperationName[], 'Unknown operation'),
  input: z.unknown(),
});

/** Google's front end appends the peer address to X-Forwarded-For, and any further proxy its own. Earlier entries are client input. */
function getIpAddress({ getSetting }: ServerContext, { rawRequest }: CallableRequest): string {
  const addresses = rawRequest.get('x-forwarded-for')?.split(',');
  return addresses?.at(-1 - getSetting('TRUSTED_PROXY_COUNT'))?.trim() ?? rawRequest.ip ?? '';
}

export async function handleCallable(
  context: ServerContext,
  request: CallableRequest,
  envelope: unknown,
): Promise<OperationResponse<OperationName>> {
  try {
    if (request.rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
      throw new AppError('invalid_input', {
        reason: `The request is larger than ${MAX_REQUEST_BYTES} bytes`,
      });
    }
    const { operation, input } = parseInput(envelopeSchema, envelope);
    const appVersion = parseAppVersion(request.rawRequest.get(APP_VERSION_HEADER));
    const credentials = {
      token: request.auth?.token ?? null,
      ipAddress: getIpAddress(context, request),
      appVersion,
    };
    const output = await runOperation(context, operation, input, credentials);
    return {
      output,
      serverTime: context.clock.getTime(),
      isUpdateRequired: isUpdateRequired(context, appVersion),
    };
  } catch (error) {
    throw error instanceof AppError ? toHttpsError(error) : error;
  }
}
