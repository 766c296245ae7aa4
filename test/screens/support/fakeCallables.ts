import { CodedError } from '@/lib/errors';
import { connection } from './fakeFirestore';

/** Replaces src/lib/firebase/callables. A test sets `operationHandlers[name]` to answer an operation. */
export const operationHandlers: Record<string, (input) => unknown> = {};
export const serverState = { isUpdateRequired: false };

const recordCall = jest.fn();

export const invokeCallable = jest.fn(async (callableName, data) => {
  if (!connection.isOnline) throw new CodedError('unreachable');
  const { operation, input } = callableName === 'api' ? data : { operation: callableName, input: data };
  recordCall(operation, input);
  return { output: await operationHandlers[operation]?.(input), serverTime: Date.now(), ...serverState };
});

/** Returns the input of each call of `operation` that reached the server. */
export function listCalls(operation) {
  return recordCall.mock.calls.filter(([name]) => name === operation).map(([, input]) => input);
}
