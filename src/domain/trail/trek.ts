import { formatContact } from '@/domain/common/contact';
import { splitListItems } from '@/domain/common/text';
import { formatDuration, formatTime, MINUTE_MS } from '@/domain/common/time';
import { createParser } from '@/lib/parser';
import type { Trek } from './trekSchema';

export const TREK_ID = 'main';
export const MAX_POLYLINE_LENGTH = 40_000;
export const MAX_LANDMARK_COUNT = 50;
export const ELEVATION_SAMPLE_COUNT = 60;

export const DIFFICULTY_LABELS = { easy: 'Easy', moderate: 'Moderate', hard: 'Hard' } as const;

export type StoredTrek = Trek & { version: number };

export const parseTrek = createParser<StoredTrek>(
  {
    name: 'string',
    altitudeM: 'number',
    routePolyline: 'string',
    landmarks: 'array',
    farePerAdult: 'number',
    farePerChild: 'number',
    childMaxAge: 'number',
  },
  () => ({
    version: 0,
    elevationsM: [],
    meetingPoint: '',
    directions: '',
    reportMinutes: 0,
    packingList: '',
    fareIncludes: '',
    helpPhone: '',
  }),
);

export function getReportingTime(trek: Trek | null, startsAt: number): number {
  return startsAt - (trek?.reportMinutes ?? 0) * MINUTE_MS;
}

export function describeReporting(trek: Trek | null, startsAt: number): string {
  return `Report at ${formatTime(getReportingTime(trek, startsAt))}${trek?.meetingPoint ? `: ${trek.meetingPoint}` : ''}`;
}

/** What a trekker must know before the trek, in the words that every screen and message uses. */
export function listBriefingItems(trek: Trek | null, startsAt?: number) {
  if (!trek) return [];
  const reportingOffset =
    trek.reportMinutes > 0 ? `${formatDuration(trek.reportMinutes * MINUTE_MS)} before your slot` : '';
  const items = [
    {
      label: 'Report',
      text: startsAt === undefined ? reportingOffset : `At ${formatTime(getReportingTime(trek, startsAt))}`,
    },
    { label: 'Meeting point', text: [trek.meetingPoint, trek.directions].filter(Boolean).join('\n') },
    { label: 'Bring', text: splitListItems(trek.packingList).join(' · ') },
    { label: 'The fare includes', text: trek.fareIncludes },
    { label: 'Help number', text: trek.helpPhone && formatContact(trek.helpPhone) },
  ] as const;
  return items.filter(({ text }) => text !== '');
}
