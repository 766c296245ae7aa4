export { startControlRoomSync, useControlRoomStore } from './controlRoomStore';
export { PING_OUTBOX, trackPosition, usePositionStore, useSharingStore } from './locationStore';
export {
  findCallForHelp,
  hasUnsentSos,
  isCallingForHelp,
  isSendingPositions,
  type LocalSos,
  raiseSos,
  reportSafe,
  SOS_OUTBOX,
  storeSosEvent,
  useIsSosOffered,
  useSosStore,
} from './sosStore';
export { queuePosition, startLocationSharing, startSosRefinement, startSosSync } from './sosSync';
