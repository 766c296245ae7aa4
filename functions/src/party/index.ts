export type { IdDocument } from './documents';
export { resolveIdDocument } from './idDocumentCheck';
export { handleIdFileRequest } from './idFileEndpoint';
export { deleteIdFile } from './idFileStorage';
export { deleteSavedItem, savePassenger, saveVehicle } from './savedItems';
