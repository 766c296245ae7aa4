import { hasErrorCode } from '@/domain/common/errors';
import type { OperationInput, OperationName, OperationOutput } from '@/domain/contract/operations';
import { recordServerTime } from '@/lib/device/clockStore';
import { invokeCallable } from '@/lib/firebase/callables';

// A slower response may have waited while the app was suspended, so its timestamp is unreliable.
const MAX_CLOCK_SAMPLE_LATENCY_MS = 12_000;

async function invokeAndRecordTime<Name extends OperationName>(name: Name, input: OperationInput<Name>) {
  const startedAt = Date.now();
  const { output, serverTime } = await invokeCallable(name, input);
  if (Date.now() - startedAt <= MAX_CLOCK_SAMPLE_LATENCY_MS) recordServerTime(serverTime);
  return output;
}

/** Calls a server operation. Every operation is idempotent, so a transient failure is retried once. */
export async function callOperation<Name extends OperationName>(
  name: Name,
  input: OperationInput<Name>,
): Promise<OperationOutput<Name>> {
  try {
    return await invokeAndRecordTime(name, input);
  } catch (error) {
    if (!hasErrorCode(error, 'unreachable', 'busy')) throw error;
    return invokeAndRecordTime(name, input);
  }
}
