export type { MapMarker } from './MapOverlay';
export { RouteMap, TrailMap } from './RouteMap';
