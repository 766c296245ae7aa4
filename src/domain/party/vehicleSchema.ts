import { z } from 'zod';
import { idSchema } from '@/domain/common/fields';
import { normalizeCode } from '@/domain/common/text';
import { REGISTRATION_PATTERN } from './vehicle';

/** Pads a one-digit office code that has no series letters, or "KL 7 1234" would be read as KL 71 234. */
function normalizeRegistration(text: string): string {
  return normalizeCode(
    text.replace(/^(\W*[a-z]{2}\W*)(\d\W+\d)/i, (_, state: string, rest: string) => `${state}0${rest}`),
  );
}

export const vehicleSchema = z.object({
  id: idSchema,
  regNumber: z
    .string()
    .overwrite(normalizeRegistration)
    .regex(REGISTRATION_PATTERN, 'Enter a registration such as KL 06 AB 1234 or 22 BH 1234 AA'),
  type: z.enum(['two-wheeler', 'car', 'bus'], 'Choose a vehicle type'),
});

export type Vehicle = z.infer<typeof vehicleSchema>;

/** Parses the fields of an optional vehicle. A blank registration gives null. */
export function parseOptionalVehicle(fields: Omit<Vehicle, 'id'>) {
  const id = normalizeCode(fields.regNumber);
  return vehicleSchema.nullable().safeParse(id ? { ...fields, id } : null);
}
