import { hasErrorCode } from '@/domain/common/errors';
import {
  APP_VERSION_HEADER,
  GUEST_OPERATIONS,
  type OperationInput,
  type OperationName,
  type OperationOutput,
  type OperationResponse,
  type OutputDocuments,
  toCallableRequest,
} from '@/domain/contract';
import { recordServerTime } from '@/lib/device/clockStore';
import { getIdToken } from '@/lib/firebase/auth';
import { invokeCallable } from '@/lib/firebase/callables';
import { getAppVersion, recordUpdateRequirement } from './appVersion';

// A slower response may have waited while the app was suspended, so its timestamp is unreliable.
const MAX_CLOCK_SAMPLE_LATENCY_MS = 12_000;

let outputHandler: ((documents: OutputDocuments) => Promise<void>) | undefined;

/** `handler` receives the documents in the output of every operation, before the caller does. */
export function setOutputHandler(handler: NonNullable<typeof outputHandler>): void {
  outputHandler = handler;
}

async function invokeOperation<Name extends OperationName>(name: Name, input: OperationInput<Name>) {
  const headers: Record<string, string> = { [APP_VERSION_HEADER]: getAppVersion() };
  if (!GUEST_OPERATIONS.includes(name)) headers.Authorization = `Bearer ${(await getIdToken()).token}`;
  const { callableName, data } = toCallableRequest(name, input);
  try {
    return (await invokeCallable(callableName, data, headers)) as OperationResponse<Name>;
  } catch (error) {
    if (hasErrorCode(error, 'update_required')) recordUpdateRequirement(true);
    throw error;
  }
}

/** Makes one attempt. The outbox uses this, because it has its own retries. */
export async function sendOperation<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  const startedAt = Date.now();
  const { output, serverTime, isUpdateRequired } = await invokeOperation(name, input);
  if (Date.now() - startedAt <= MAX_CLOCK_SAMPLE_LATENCY_MS) recordServerTime(serverTime);
  recordUpdateRequirement(isUpdateRequired);
  await outputHandler?.((output ?? {}) as OutputDocuments);
  return output;
}

/** Calls a server operation. Every operation is idempotent, so a transient failure is retried once. */
export async function callOperation<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  try {
    return await sendOperation(name, input);
  } catch (error) {
    if (!hasErrorCode(error, 'unreachable', 'busy')) throw error;
    return sendOperation(name, input);
  }
}
