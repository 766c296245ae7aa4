export type { MapMarker } from './mapStyle';
export { RouteMap } from './RouteMap';
export { RouteSketch } from './RouteSketch';
