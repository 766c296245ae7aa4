import polyline from '@mapbox/polyline';
import { gpx } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Feature, Position } from 'geojson';
import simplify from 'simplify-js';
import { AppError } from '@/domain/common/errors';
import { type Coordinates, coordinatesSchema } from '@/domain/common/fields';
import { MAX_LANDMARK_COUNT, MAX_POLYLINE_LENGTH } from './trek';
import { type Landmark, landmarkSchema } from './trekSchema';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
// About 3 m, below the accuracy of a handheld GPS receiver.
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;

export interface ImportedRoute {
  routePolyline: string;
  landmarks: Landmark[];
  /** The highest point, or null if the file has no elevations. */
  summit: Coordinates | null;
}

function parseFeatures(xml: string): Feature[] {
  if (!xml.trim()) throw new AppError('gpx_invalid', { reason: 'It is empty.' });
  try {
    return gpx(new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml.trim(), 'text/xml'))
      .features;
  } catch {
    throw new AppError('gpx_invalid', { reason: 'It is not valid GPX saved as UTF-8.' });
  }
}

function listLinePositions({ geometry }: Feature): Position[] {
  if (geometry.type === 'LineString') return geometry.coordinates;
  return geometry.type === 'MultiLineString' ? geometry.coordinates.flat() : [];
}

function toCoordinates([lon, lat]: Position): Coordinates {
  const result = coordinatesSchema.safeParse({ lat, lon });
  if (!result.success)
    throw new AppError('gpx_invalid', { reason: `The point ${lat}, ${lon} is out of range.` });
  return result.data;
}

function listLandmarks(features: readonly Feature[]): Landmark[] {
  return features.flatMap(({ geometry, properties }) => {
    const name = String(properties?.name ?? '').trim();
    if (geometry.type !== 'Point' || !name) return [];
    const result = landmarkSchema.safeParse({ ...toCoordinates(geometry.coordinates), name });
    if (!result.success)
      throw new AppError('gpx_invalid', { reason: `The waypoint name "${name}" is too long.` });
    return [result.data];
  });
}

export function parseGpx(bytes: Uint8Array): ImportedRoute {
  if (bytes.length > MAX_GPX_BYTES) throw new AppError('gpx_too_large');
  const features = parseFeatures(new TextDecoder().decode(bytes));
  // Exports often hold the same path as both a track and a route. The track is more detailed.
  const tracks = features.filter((feature) => feature.properties?._gpxType === 'trk');
  const positions = (tracks.length > 0 ? tracks : features).flatMap(listLinePositions);
  if (positions.length < 2) throw new AppError('gpx_invalid', { reason: 'It has no track or route.' });

  const points = positions.map(toCoordinates).map(({ lat, lon }) => ({ x: lon, y: lat }));
  const routePolyline = polyline.encode(
    simplify(points, SIMPLIFY_TOLERANCE_DEGREES).map(({ x, y }) => [y, x]),
  );
  const landmarks = listLandmarks(features);
  if (routePolyline.length > MAX_POLYLINE_LENGTH || landmarks.length > MAX_LANDMARK_COUNT) {
    throw new AppError('gpx_too_large');
  }
  const summit = positions.reduce((highest, position) =>
    (position[2] ?? 0) >= (highest[2] ?? 0) ? position : highest,
  );
  return { routePolyline, landmarks, summit: summit[2] ? toCoordinates(summit) : null };
}
