export { useTrailStore } from './trailStore';
export { startTrailSync } from './trailSync';
export { useSlots } from './useSlots';
export { useTileSource } from './useTileSource';
