import { z } from 'zod';
import { SEVERITIES } from '@/domain/alert';
import {
  coordinatesSchema,
  createLineSchema,
  createParagraphSchema,
  epochMsSchema,
} from '@/domain/common/fields';
import { SPECIES } from '@/domain/trail';
import { isEscalation, type Notice } from './notice';

export const sightingSchema = z.object({
  /** Null if unknown. Absent in format 1. */
  count: z.int().min(1).max(99).nullish(),
  species: z.enum(SPECIES),
  seenAt: epochMsSchema,
  locationName: createLineSchema(80, 'Choose a place, tap the map or type where it was'),
  coordinates: coordinatesSchema.nullable(),
});

export type Sighting = z.infer<typeof sightingSchema>;

const noticeFieldsSchema = z.object({
  type: z.enum(['notice', 'wildlife', 'weather', 'closure', 'safety']),
  severity: z.enum(SEVERITIES),
  title: createLineSchema(100, 'Enter a title'),
  body: createParagraphSchema(2000),
  advice: createParagraphSchema(1000),
  startsAt: epochMsSchema,
  endsAt: epochMsSchema,
  sighting: sightingSchema.nullable(),
});

export const noticeContentSchema = noticeFieldsSchema
  .refine((content) => content.endsAt > content.startsAt, {
    path: ['endsAt'],
    error: 'The end must be after the start',
  })
  .refine((content) => (content.type === 'wildlife') === (content.sighting !== null), {
    path: ['type'],
    error: 'A wildlife advisory, and no other type, has a sighting',
  });

export type NoticeContent = z.infer<typeof noticeContentSchema>;

export function listChangedFields(previous: NoticeContent, next: NoticeContent): Notice['changedFields'] {
  // Parsing gives both objects the same key order, so their JSON is comparable.
  const previousFields = noticeFieldsSchema.parse(previous);
  const nextFields = noticeFieldsSchema.parse(next);
  return noticeFieldsSchema
    .keyof()
    .options.filter((field) => JSON.stringify(previousFields[field]) !== JSON.stringify(nextFields[field]));
}

const INSTRUCTION_FIELDS: Notice['changedFields'] = ['sighting', 'startsAt', 'endsAt', 'advice'];

/** An escalation, or a changed place, time or instruction, always notifies and needs a new acknowledgement. */
export function requiresNotification(previous: NoticeContent, next: NoticeContent): boolean {
  return (
    isEscalation(previous, next) ||
    listChangedFields(previous, next).some((field) => INSTRUCTION_FIELDS.includes(field))
  );
}
