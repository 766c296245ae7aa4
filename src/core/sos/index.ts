export { startControlRoomSync, useControlRoomStore } from './controlRoomStore';
export { PING_OUTBOX, trackPosition, usePositionStore, useSharingStore } from './locationStore';
export {
  applyServerSosEvents,
  findUnsentSos,
  hasUnsentSos,
  type LocalSos,
  raiseSos,
  SOS_OUTBOX,
  useSosStore,
} from './sosStore';
export { queuePosition, startLocationSharing, startSosSync } from './sosSync';
