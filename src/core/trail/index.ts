export { useTrailStore } from './trailStore';
export { startTrailSync } from './trailSync';
export { useLiveCapacityError, useSlots } from './useSlots';
export { useTileSource } from './useTileSource';
