export { type LocalFile, pickFile, pickPhoto } from './idFilePreparation';
export {
  deleteSavedItem,
  listSavedPassengers,
  SAVED_ITEM_OUTBOX,
  savePassenger,
  saveVehicle,
  useSavedItems,
} from './savedItems';
export { type IdUpload, useIdFile, useIdUpload } from './useIdFiles';
