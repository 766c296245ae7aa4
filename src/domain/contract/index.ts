export { type AppCollections, parseDocument } from './collections';
export { getErrorMessage } from './errorMessages';
export {
  type OperationInput,
  type OperationName,
  type OperationOutput,
  OPERATIONS,
  type OutputDocuments,
  type ParsedInput,
} from './operations';
export {
  APP_VERSION_HEADER,
  DEDICATED_CALLABLES,
  FUNCTIONS_REGION,
  getFunctionsUrl,
  GUEST_OPERATIONS,
  MAX_REQUEST_BYTES,
  type OperationResponse,
  toCallableRequest,
} from './protocol';
