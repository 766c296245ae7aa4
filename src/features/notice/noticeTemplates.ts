import type { Option } from '@/components/Choices';
import { DAY_MS, getEndOfDay, HOUR_MS } from '@/domain/common/time';
import { NO_END, type NoticeContent, type Sighting } from '@/domain/notice';
import { FIELD_GUIDE, getGuideAdvice, type Landmark, type Species } from '@/domain/trail';

type Template = Partial<NoticeContent> & { species?: Species };

export const NOTICE_TEMPLATES: Record<string, Template> = {
  Elephants: { type: 'wildlife', severity: 'critical', species: 'elephant' },
  Gaur: { type: 'wildlife', severity: 'warning', species: 'gaur' },
  Lightning: {
    type: 'weather',
    severity: 'warning',
    title: 'Thunderstorms expected',
    advice: getGuideAdvice('lightning'),
  },
  'Thick mist': {
    type: 'weather',
    severity: 'warning',
    title: 'Thick mist on the ridge',
    advice: getGuideAdvice('mist'),
  },
  'Slippery path': {
    type: 'safety',
    severity: 'info',
    title: 'The path is slippery after rain',
    advice: 'Wear shoes with a good grip.\nAllow more time for the way down.',
  },
  Wildfire: {
    type: 'safety',
    severity: 'critical',
    title: 'Wildfire near the trail',
    advice:
      'Do not start the trek.\nIf you are on the trail, stay with your guide and move away from the smoke.',
  },
};

function createSightingTitle(sighting: Sighting | null): string {
  if (!sighting) return '';
  return `${FIELD_GUIDE[sighting.species].name} near ${sighting.locationName || 'the trail'}`;
}

/** Sets the sighting. The title and the advice follow it unless the administrator has edited them. */
export function applySighting(content: NoticeContent, sighting: Sighting | null): NoticeContent {
  const getAdvice = (source: Sighting | null) => (source ? getGuideAdvice(source.species) : '');
  return {
    ...content,
    sighting,
    title:
      content.title === createSightingTitle(content.sighting) ? createSightingTitle(sighting) : content.title,
    advice: content.advice === getAdvice(content.sighting) ? getAdvice(sighting) : content.advice,
  };
}

/** Sets a typed location name. A pin that came from a landmark follows the name; a tapped pin stays. */
export function applyLocationName(
  sighting: Sighting,
  locationName: string,
  landmarks: readonly Landmark[],
): Sighting {
  const pin = sighting.coordinates;
  const isPinTapped = pin !== null && !landmarks.some(({ lat, lon }) => lat === pin.lat && lon === pin.lon);
  if (isPinTapped) return { ...sighting, locationName };
  const landmark = landmarks.find(({ name }) => name.toLowerCase() === locationName.trim().toLowerCase());
  return {
    ...sighting,
    locationName,
    coordinates: landmark ? { lat: landmark.lat, lon: landmark.lon } : null,
  };
}

export function createSighting(species: Species, now: number): Sighting {
  return { species, seenAt: now, locationName: '', coordinates: null };
}

export function createNoticeDraft(now: number, { species, ...fields }: Template = {}): NoticeContent {
  const content: NoticeContent = {
    type: 'notice',
    severity: 'info',
    title: '',
    body: '',
    advice: '',
    startsAt: now,
    endsAt: now + DAY_MS,
    sighting: null,
    ...fields,
  };
  return species ? applySighting(content, createSighting(species, now)) : content;
}

export function listStartPresets(now: number): Option<number>[] {
  return [
    { label: 'Now', value: now },
    { label: 'Tomorrow', value: getEndOfDay(now) },
  ];
}

/** The presets count from `now` once the notice has started. */
export function listEndPresets(startsAt: number, now: number): Option<number>[] {
  const baseTime = Math.max(startsAt, now);
  return [
    { label: 'At midnight', value: getEndOfDay(baseTime) - 1 },
    { label: 'After 24 hours', value: baseTime + DAY_MS },
    { label: 'After 7 days', value: baseTime + 7 * DAY_MS },
    { label: 'Until further notice', value: NO_END },
  ];
}

/** Sets the start. An end that was chosen from the presets moves with it. */
export function applyStart(content: NoticeContent, startsAt: number, now: number): NoticeContent {
  const presetIndex = listEndPresets(content.startsAt, now).findIndex(
    ({ value }) => value === content.endsAt,
  );
  return {
    ...content,
    startsAt,
    endsAt: listEndPresets(startsAt, now)[presetIndex]?.value ?? content.endsAt,
  };
}

export function listSeenPresets(now: number): Option<number>[] {
  return [
    { label: 'Just now', value: now },
    { label: '1 h ago', value: now - HOUR_MS },
    { label: '3 h ago', value: now - 3 * HOUR_MS },
  ];
}
