import { createParser } from '@/lib/parser';
import type { Trek } from './trekSchema';

export const TREK_ID = 'main';
export const MAX_POLYLINE_LENGTH = 40_000;
export const MAX_LANDMARK_COUNT = 50;

export const DIFFICULTY_LABELS = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' } as const;

export const parseTrek = createParser<Trek>({
  name: 'string',
  altitudeM: 'number',
  routePolyline: 'string',
  landmarks: 'array',
  farePerAdult: 'number',
  farePerChild: 'number',
  childMaxAge: 'number',
});
