import type { AppNotification, Severity } from '@/domain/alert';
import { formatDateTime, MINUTE_MS } from '@/domain/common/time';
import { FIELD_GUIDE, getGuideAdvice, type Landmark, type Species } from '@/domain/trail';
import type { NoticeContent, Sighting } from './noticeSchema';

export const MAX_EARLIER_SIGHTINGS = 20;
// Allows for the error of a phone's estimate of the server's clock.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
export const FUTURE_SIGHTING_MESSAGE = 'The time of a sighting cannot be in the future';

export const SPECIES_SEVERITIES: Record<Species, Severity> = {
  elephant: 'critical',
  slothBear: 'critical',
  leopard: 'critical',
  gaur: 'warning',
  wildDog: 'warning',
  other: 'warning',
  tahr: 'info',
  sambar: 'info',
};

/** A sighting from the trail. Only its reporter and the administrators can read it. */
export interface SightingReport {
  id: string;
  userId: string;
  reporterName: string;
  reporterContact: string;
  sighting: Sighting;
  status: 'pending' | 'published' | 'merged' | 'dismissed';
  noticeId: string | null;
  createdAt: number;
  expiresAt: number;
}

export const REPORT_STATUS_LABELS: Record<SightingReport['status'], string> = {
  pending: 'With the trail office',
  published: 'Published as an advisory',
  merged: 'Added to an advisory',
  dismissed: 'Read, and not published',
};

export function isFutureSighting({ seenAt }: Sighting, now: number): boolean {
  return seenAt > now + CLOCK_TOLERANCE_MS;
}

export function describeAnimals({ species, count }: Sighting): string {
  return count ? `${FIELD_GUIDE[species].name} (${count})` : FIELD_GUIDE[species].name;
}

export function createSightingTitle(sighting: Sighting | null): string {
  if (!sighting) return '';
  const isDistance = /^[\d.]+ k?m /.test(sighting.locationName);
  return `${FIELD_GUIDE[sighting.species].name} ${isDistance ? '' : 'near '}${sighting.locationName || 'the trail'}`;
}

/** Sets the sighting. The title and the advice follow it unless the administrator has edited them. */
export function applySighting<Content extends NoticeContent>(
  content: Content,
  sighting: Sighting | null,
): Content {
  const getAdvice = (source: Sighting | null) => (source ? getGuideAdvice(source.species) : '');
  return {
    ...content,
    sighting,
    title:
      content.title === createSightingTitle(content.sighting) ? createSightingTitle(sighting) : content.title,
    advice: content.advice === getAdvice(content.sighting) ? getAdvice(sighting) : content.advice,
  };
}

/** Sets a typed location name. A tapped pin stays. Any other pin is that of the landmark which the text names. */
export function applyLocationName(
  sighting: Sighting,
  locationName: string,
  landmarks: readonly Landmark[],
): Sighting {
  const pin = sighting.coordinates;
  const isNamed = ({ name }: Landmark) => locationName.toLowerCase().includes(name.toLowerCase());
  const pinnedLandmark = landmarks.find(({ lat, lon }) => lat === pin?.lat && lon === pin.lon);
  if (pin && (!pinnedLandmark || isNamed(pinnedLandmark))) return { ...sighting, locationName };
  const landmark = landmarks.find(isNamed);
  return {
    ...sighting,
    locationName,
    coordinates: landmark ? { lat: landmark.lat, lon: landmark.lon } : null,
  };
}

export function createReportNotification({ id, sighting, createdAt }: SightingReport): AppNotification {
  return {
    id: `report-${id}`,
    category: 'wildlife',
    severity: SPECIES_SEVERITIES[sighting.species],
    canBeMuted: false,
    title: `Reported: ${createSightingTitle(sighting)}`,
    body: `Seen ${formatDateTime(sighting.seenAt)}. Nothing is public until you publish it.`,
    subject: { kind: 'report', id },
    createdAt,
  };
}
