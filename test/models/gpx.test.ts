import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { MAX_GPX_BYTES, parseGpx } from '@/domain/trail/gpx';
import { decodeRoute } from '@/domain/trail/route';

const GPX = readFileSync('test/support/route.gpx', 'utf8');

function parseText(text) {
  return parseGpx(Buffer.from(text));
}

test('joins the segments of a track', () => {
  expect(decodeRoute(parseText(GPX).routePolyline).map(({ lat }) => lat)).toEqual([
    10.0986, 10.0972, 10.08756, 10.0901,
  ]);
});

test('takes the highest point as the summit', () => {
  expect(parseText(GPX).summit).toEqual({ lat: 10.08756, lon: 77.20443 });
});

test('has no summit without elevations', () => {
  expect(parseText(GPX.replace(/<ele>.*?<\/ele>/g, '')).summit).toBeNull();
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
