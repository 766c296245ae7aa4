import type { Option } from '@/components/Choices';
import { pickFields } from '@/domain/common/objects';
import { DAY_MS, getEndOfDay, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import {
  applySighting,
  NO_END,
  type NoticeContent,
  type Sighting,
  SPECIES_SEVERITIES,
} from '@/domain/notice';
import { getGuideAdvice, type Species } from '@/domain/trail';
import { getNow } from '@/lib/device/clockStore';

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

export function createSighting(species: Species): Sighting {
  return { species, count: null, seenAt: getNow(), locationName: '', coordinates: null };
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
  return species ? applySighting(content, createSighting(species)) : content;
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

/** The presets follow the clock. One stays selected only while `seenAt` is within five minutes of it. */
export function listSeenPresets(now: number, seenAt: number): Option<number>[] {
  const agesMs = { 'Just now': 0, '15 min ago': 15 * MINUTE_MS, '1 h ago': HOUR_MS, '3 h ago': 3 * HOUR_MS };
  return Object.entries(agesMs).map(([label, ageMs]) => ({
    label,
    value: Math.abs(now - ageMs - seenAt) < 5 * MINUTE_MS ? seenAt : now - ageMs,
  }));
}

export function createAdvisoryDraft(now: number, sighting: Sighting): NoticeContent {
  return applySighting(
    createNoticeDraft(now, { type: 'wildlife', severity: SPECIES_SEVERITIES[sighting.species] }),
    sighting,
  );
}

/** Returns the text of `notice` with a new period. */
export function copyNotice(now: number, notice: NoticeContent): NoticeContent {
  return createNoticeDraft(
    now,
    pickFields(notice, ['type', 'severity', 'title', 'body', 'advice', 'sighting']),
  );
}
