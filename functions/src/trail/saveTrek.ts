import { isDeepStrictEqual } from 'node:util';
import { AppError } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { formatCount } from '@/domain/common/text';
import { decodeRoute, formatDistance, getLengthM, type Trek, TREK_ID } from '@/domain/trail';
import { recordAudit } from '../account';
import type { Handler } from '../runtime/handler';

const FIELD_LABELS: Record<keyof Trek, string> = {
  name: 'Name',
  summary: 'Description',
  difficulty: 'Difficulty',
  altitudeM: 'Altitude',
  distanceKm: 'Distance',
  durationH: 'Duration',
  lat: 'Summit latitude',
  lon: 'Summit longitude',
  routePolyline: 'Route',
  elevationsM: 'Heights',
  routeCredit: 'Route credit',
  landmarks: 'Named places',
  farePerAdult: 'Adult fare',
  farePerChild: 'Child fare',
  childMaxAge: 'Oldest age for the child fare',
  meetingPoint: 'Meeting point',
  directions: 'Directions',
  reportMinutes: 'Minutes to report early',
  packingList: 'What to bring',
  fareIncludes: 'What the fare includes',
  helpPhone: 'Help number',
  operatorName: 'Operator',
  privacyContact: 'Privacy contact',
};

function formatField(trek: Trek, field: keyof Trek): string {
  if (field === 'farePerAdult' || field === 'farePerChild') return formatRupees(trek[field]);
  if (field === 'routePolyline') return formatDistance(getLengthM(decodeRoute(trek[field])));
  if (field === 'elevationsM') return formatCount(trek[field].length, 'point');
  return (
    (field === 'landmarks' ? trek[field].map(({ name }) => name).join(', ') : String(trek[field])) ||
    '(empty)'
  );
}

export const saveTrek: Handler<'saveTrek'> = ({ database }, { baseVersion, ...trek }, caller) =>
  database.runAtomic(async (unit) => {
    const previous = await unit.find('treks', TREK_ID);
    const changes = previous
      ? (Object.keys(FIELD_LABELS) as (keyof Trek)[])
          .filter((field) => !isDeepStrictEqual(previous[field], trek[field]))
          .map(
            (field) =>
              `${FIELD_LABELS[field]}: ${formatField(previous, field)} → ${formatField(trek, field)}`,
          )
      : [trek.name];
    if (changes.length === 0) return;
    if ((previous?.version ?? 0) !== baseVersion) throw new AppError('edit_conflict');
    unit.set('treks', TREK_ID, { ...trek, version: baseVersion + 1 });
    recordAudit(unit, caller, 'trek_saved', changes.join('\n'));
  });
