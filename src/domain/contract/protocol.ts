import type { OperationName, OperationOutput } from './operations';

export const FUNCTIONS_REGION = 'asia-south1';

export const APP_VERSION_HEADER = 'X-App-Version';
export const MAX_REQUEST_BYTES = 200_000;

export interface OperationResponse<Name extends OperationName> {
  output: OperationOutput<Name>;
  serverTime: number;
  /** True if the calling app is below the server's minimum version. */
  isUpdateRequired: boolean;
}

// These scale independently of booking traffic. All other operations share the `api` callable's instances.
export const DEDICATED_CALLABLES: readonly OperationName[] = ['requestCode', 'verifyCode', 'raiseSos'];

export function toCallableRequest(
  operation: OperationName,
  input: unknown,
): { callableName: string; data: unknown } {
  return DEDICATED_CALLABLES.includes(operation)
    ? { callableName: operation, data: input }
    : { callableName: 'api', data: { operation, input } };
}

/** Repeats the contract's `access: 'guest'`, so that making a call loads no schema. A test compares them. */
export const GUEST_OPERATIONS: readonly OperationName[] = [
  'getServerTime',
  'inspectDeployment',
  'reportError',
  'requestCode',
  'verifyCode',
  'checkAccount',
  'refreshWeather',
];

export function getFunctionsUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
}
