export { useIsUpdateRequired } from './appVersion';
export { startDeviceSync } from './deviceSync';
export {
  fetchDocument,
  fetchDocuments,
  subscribeToDocument,
  subscribeToQuery,
  writeDocument,
} from './documents';
export { type Environment, getEnvironment, setEnvironment } from './environment';
export { ERROR_REPORT_OUTBOX, startErrorReporting } from './errorReports';
export { callOperation, sendOperation, setOutputHandler } from './operations';
export { useOperation } from './useOperation';
export { useLiveDocument, useLiveQuery, useOperationQuery, usePagedQuery, useRequest } from './useServerData';
