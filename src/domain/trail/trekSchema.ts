import { z } from 'zod';
import { parsePhone } from '@/domain/common/contact';
import {
  coordinatesSchema,
  createIntegerSchema,
  createLineSchema,
  createNumberSchema,
  createParagraphSchema,
  createParsedSchema,
} from '@/domain/common/fields';
import { PAISE_PER_RUPEE } from '@/domain/common/money';
import { ELEVATION_SAMPLE_COUNT, MAX_LANDMARK_COUNT, MAX_POLYLINE_LENGTH } from './trek';

export const landmarkSchema = coordinatesSchema.extend({ name: createLineSchema(60, 'Enter a name') });

export type Landmark = z.infer<typeof landmarkSchema>;

// Whole rupees keep every fare difference and 50% refund at or above the processor's ₹1 minimum.
function createFareSchema(minRupees: number) {
  const message = `Enter whole rupees, from ₹${minRupees} to ₹50,000`;
  return z
    .int(message)
    .min(minRupees * PAISE_PER_RUPEE, message)
    .max(50_000 * PAISE_PER_RUPEE, message)
    .multipleOf(PAISE_PER_RUPEE, message);
}

function createDecimalSchema(min: number, max: number) {
  const message = `Enter a number from ${min} to ${max}, with a dot for decimals`;
  return createNumberSchema(z.number(message).min(min, message).max(max, message));
}

export const trekSchema = z.object({
  name: createLineSchema(60, 'Enter the name of the trek'),
  summary: createParagraphSchema(600),
  difficulty: z.enum(['easy', 'moderate', 'hard'], 'Choose a difficulty'),
  altitudeM: createIntegerSchema(0, 9000),
  distanceKm: createDecimalSchema(0.1, 500),
  durationH: createDecimalSchema(0.5, 24),
  lat: createDecimalSchema(-90, 90),
  lon: createDecimalSchema(-180, 180),
  routePolyline: z
    .string()
    .max(MAX_POLYLINE_LENGTH)
    .regex(/^[?-~]*$/),
  /** At even distances along the route. Empty if its file had no elevations. */
  elevationsM: z.array(z.number().min(-500).max(9000)).max(ELEVATION_SAMPLE_COUNT),
  routeCredit: createLineSchema(120),
  landmarks: z.array(landmarkSchema).max(MAX_LANDMARK_COUNT),
  farePerAdult: createFareSchema(2),
  farePerChild: createFareSchema(0),
  childMaxAge: createIntegerSchema(0, 17),
  meetingPoint: createLineSchema(120),
  directions: createParagraphSchema(600),
  reportMinutes: createIntegerSchema(0, 180),
  /** One item per line. */
  packingList: createParagraphSchema(600),
  fareIncludes: createLineSchema(200),
  helpPhone: createParsedSchema((text) => (text.trim() ? parsePhone(text) : ''), 'Enter a phone number'),
  operatorName: createLineSchema(120, 'Enter who runs the trail'),
  privacyContact: createLineSchema(200, 'Enter where people can write about their data'),
});

export type Trek = z.infer<typeof trekSchema>;
