import type { Coordinates } from '@/domain/common/fields';
import type { Bounds } from '@/domain/trail';

const PADDING_PX = 44;
const METERS_PER_DEGREE = 111_319.5;
// MapLibre draws the equator 512 pixels long at zoom 0.
const PIXELS_PER_DEGREE_AT_ZOOM_0 = 512 / 360;

export interface PixelPoint {
  x: number;
  y: number;
}

/** Fits `bounds` in a view. Over one trail, a linear projection is within a pixel of the tiles' Mercator. */
export function createViewport([west, south, east, north]: Bounds, width: number, height: number) {
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const latitudeStretch = 1 / Math.cos((center.lat * Math.PI) / 180);
  const xScale = Math.min(
    (width - 2 * PADDING_PX) / (east - west),
    (height - 2 * PADDING_PX) / (north - south) / latitudeStretch,
  );
  const yScale = xScale * latitudeStretch;
  return {
    width,
    height,
    center,
    zoom: Math.log2(xScale / PIXELS_PER_DEGREE_AT_ZOOM_0),
    metersPerPixel: METERS_PER_DEGREE / yScale,
    toPixel: ({ lat, lon }: Coordinates): PixelPoint => ({
      x: width / 2 + (lon - center.lon) * xScale,
      y: height / 2 - (lat - center.lat) * yScale,
    }),
    toCoordinates: ({ x, y }: PixelPoint): Coordinates => ({
      lon: center.lon + (x - width / 2) / xScale,
      lat: center.lat - (y - height / 2) / yScale,
    }),
  };
}

export type Viewport = ReturnType<typeof createViewport>;
