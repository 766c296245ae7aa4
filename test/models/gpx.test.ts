import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MAX_GPX_BYTES, parseGpx } from '@/domain/trail/gpx';
import { formatDistance, getLengthM } from '@/domain/trail/route';
import { buildRoute } from '@/domain/trail/routeBuilder';

const GPX = readFileSync('test/support/route.gpx', 'utf8');

function parseText(text) {
  return parseGpx(Buffer.from(text));
}

function createTrack(name, ...latitudes) {
  return `<trk><name>${name}</name><trkseg>${latitudes.map((lat) => `<trkpt lat="${lat}" lon="77"/>`).join('')}</trkseg></trk>`;
}

function listLengths(body) {
  return parseText(`<gpx xmlns:g="urn:garmin">${body}</gpx>`).pieces.map(
    ({ name, points }) => `${name}: ${formatDistance(getLengthM(points))}`,
  );
}

test('joins the pieces that meet, in any order, and no others', () => {
  const tracks = [
    createTrack('Upper', 10.0101, 10.02),
    createTrack('Road', 10.1, 10.105),
    createTrack('Lower', 10, 10.01),
  ];
  expect(listLengths(tracks.join(''))).toEqual(['Road: 600 m', 'Lower: 2.2 km']);
});

test("follows the shaping points in a Garmin route's extension", () => {
  const route =
    '<rte><name>Bend</name><rtept lat="10" lon="77"><extensions><g:RoutePointExtension><g:rpt lat="10.01" lon="77"/></g:RoutePointExtension></extensions></rtept><rtept lat="10.01" lon="77.01"/></rte>';
  expect(listLengths(route)).toEqual(['Bend: 2.2 km']);
});

test('takes the highest point as the summit', () => {
  expect(buildRoute(parseText(GPX).pieces).summit).toEqual({ lat: 10.08756, lon: 77.20443 });
});

test('samples the elevations from the first point to the last', () => {
  const { elevationsM } = buildRoute(parseText(GPX).pieces);
  expect([elevationsM[0], elevationsM.at(-1)]).toEqual([2414, 2480]);
});

test('without elevations, has no profile and takes the last point as the summit', () => {
  expect(buildRoute(parseText(GPX.replace(/<ele>.*?<\/ele>/g, '')).pieces)).toMatchObject({
    elevationsM: [],
    summit: { lat: 10.0901 },
  });
});

test('reads waypoints as landmarks', () => {
  expect(parseText(GPX).landmarks.map(({ name }) => name)).toEqual(['Rhodo Valley', 'മീശപ്പുലിമല']);
});

test.each([
  ['a byte order mark', `\uFEFF${GPX}`],
  ['CRLF line endings', GPX.replaceAll('\n', '\r\n')],
  ['a leading blank line', `\n${GPX}`],
  [
    'a route that repeats the track',
    GPX.replace('<trk>', '<rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte><trk>'),
  ],
])('gives the same result with %s', (_description, text) => expect(parseText(text)).toEqual(parseText(GPX)));

test.each(['', ' \r\n'])('reports %j as an empty file', (text) => {
  expect(() => parseText(text)).toThrow(expect.objectContaining({ details: { reason: 'It is empty.' } }));
});

test.each(['plain text', '<gpx></gpx>', GPX.slice(0, -40), GPX.replace('10.0972', '100.972')])(
  'rejects invalid file %#',
  (text) => {
    expect(() => parseText(text)).toThrow('gpx_invalid');
  },
);

test('rejects an oversized file before parsing it', () => {
  expect(() => parseGpx(new Uint8Array(MAX_GPX_BYTES + 1))).toThrow('gpx_too_large');
});
