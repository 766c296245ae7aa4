import { gpx } from '@tmcw/togeojson';
import { type Document as XmlDocument, DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { Feature, Position } from 'geojson';
import { AppError } from '@/domain/common/errors';
import { type Coordinates, coordinatesSchema } from '@/domain/common/fields';
import { normalizeLine } from '@/domain/common/text';
import { getLengthM } from './route';
import { MAX_LANDMARK_COUNT } from './trek';
import { type Landmark, landmarkSchema } from './trekSchema';

export const MAX_GPX_BYTES = 10 * 1024 * 1024;
// A recording that is paused and resumed at one spot drifts by less than this.
const MAX_JOIN_GAP_M = 75;
const MAX_PIECE_COUNT = 200;

export interface TrackPoint extends Coordinates {
  elevationM: number | undefined;
}

/** A continuous line. */
export interface TrackPiece {
  name: string;
  points: TrackPoint[];
}

export interface GpxContent {
  /** No piece starts where another ends. */
  pieces: TrackPiece[];
  landmarks: Landmark[];
}

/** Garmin keeps the shape between two route points in an extension of the first. */
function promoteShapingPoints(xmlDocument: XmlDocument): void {
  for (const routePoint of Array.from(xmlDocument.getElementsByTagName('rtept'))) {
    const { nextSibling } = routePoint;
    for (const shapingPoint of Array.from(routePoint.getElementsByTagNameNS('*', 'rpt'))) {
      const promoted = xmlDocument.createElement('rtept');
      for (const name of ['lat', 'lon']) promoted.setAttribute(name, shapingPoint.getAttribute(name) ?? '');
      routePoint.parentNode?.insertBefore(promoted, nextSibling);
    }
  }
}

function parseFeatures(xml: string): Feature[] {
  if (!xml.trim()) throw new AppError('gpx_invalid', { reason: 'It is empty.' });
  try {
    const xmlDocument = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      xml.trim(),
      'text/xml',
    );
    promoteShapingPoints(xmlDocument);
    return gpx(xmlDocument).features;
  } catch {
    throw new AppError('gpx_invalid', { reason: 'It is not valid GPX saved as UTF-8.' });
  }
}

function listPieces({ geometry, properties }: Feature): TrackPiece[] {
  if (geometry.type !== 'LineString' && geometry.type !== 'MultiLineString') return [];
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line) => ({
    name: normalizeLine(String(properties?.name ?? '')) || 'Unnamed track',
    points: line.map((position) => ({ ...toCoordinates(position), elevationM: position[2] })),
  }));
}

/** The distance from the end of `first` to the start of `second`. */
function getGapM(first: readonly Coordinates[], second: readonly Coordinates[]): number {
  return getLengthM([...first.slice(-1), ...second.slice(0, 1)]);
}

function joinMeetingPieces(pieces: readonly TrackPiece[]): TrackPiece[] {
  for (const piece of pieces) {
    const next = pieces.find(
      (other) => other !== piece && getGapM(piece.points, other.points) <= MAX_JOIN_GAP_M,
    );
    if (!next) continue;
    const joined = { name: piece.name, points: [...piece.points, ...next.points] };
    return joinMeetingPieces(
      pieces.filter((other) => other !== next).map((other) => (other === piece ? joined : other)),
    );
  }
  return [...pieces];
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

export function parseGpx(bytes: Uint8Array): GpxContent {
  if (bytes.length > MAX_GPX_BYTES) throw new AppError('gpx_too_large');
  const features = parseFeatures(new TextDecoder().decode(bytes));
  // Exports often hold the same path as both a track and a route. The track is more detailed.
  const tracks = features.filter((feature) => feature.properties?._gpxType === 'trk');
  const pieces = (tracks.length > 0 ? tracks : features).flatMap(listPieces);
  if (pieces.length === 0) throw new AppError('gpx_invalid', { reason: 'It has no track or route.' });
  const landmarks = listLandmarks(features);
  if (pieces.length > MAX_PIECE_COUNT || landmarks.length > MAX_LANDMARK_COUNT)
    throw new AppError('gpx_too_large');
  const uniquePieces = new Map(pieces.map((piece) => [JSON.stringify(piece.points), piece]));
  return { pieces: joinMeetingPieces([...uniquePieces.values()]), landmarks };
}
