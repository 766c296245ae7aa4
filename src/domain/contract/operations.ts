import type { z } from 'zod';
import { STAFF_OPERATIONS, type StaffOutputs } from './staff';
import { TREKKER_OPERATIONS, type TrekkerOutputs } from './trekker';

export const FUNCTIONS_REGION = 'asia-south1';
export const MAX_REQUEST_BYTES = 200_000;

export const OPERATIONS = { ...TREKKER_OPERATIONS, ...STAFF_OPERATIONS };

export type OperationName = keyof typeof OPERATIONS;
export type OperationInput<Name extends OperationName> = z.input<(typeof OPERATIONS)[Name]['input']>;
export type ParsedInput<Name extends OperationName> = z.output<(typeof OPERATIONS)[Name]['input']>;
export type OperationOutput<Name extends OperationName> = (TrekkerOutputs & StaffOutputs)[Name];

export interface OperationResponse<Name extends OperationName> {
  output: OperationOutput<Name>;
  serverTime: number;
}

// These scale independently of booking traffic. All other operations share the `api` callable's instances.
const DEDICATED_CALLABLES: readonly OperationName[] = ['requestCode', 'verifyCode', 'raiseSos'];

export function toCallableRequest(
  operation: OperationName,
  input: unknown,
): { callableName: string; data: unknown } {
  return DEDICATED_CALLABLES.includes(operation)
    ? { callableName: operation, data: input }
    : { callableName: 'api', data: { operation, input } };
}
