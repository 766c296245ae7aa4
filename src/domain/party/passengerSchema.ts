import { z } from 'zod';
import { createLineSchema, createNumberSchema, idSchema } from '@/domain/common/fields';
import { normalizeCode } from '@/domain/common/text';
import { isCountryCode } from './countries';
import { findIdNumberError, ID_TYPES, isMaskedAadhaar, maskIdNumber } from './idNumber';
import { MAX_AGE, MIN_AGE } from './passenger';

const passengerFieldsSchema = z.object({
  id: idSchema,
  name: createLineSchema(80, 'Enter the name as it is on the ID').regex(/\p{L}/u, 'A name needs letters'),
  age: createNumberSchema(
    z
      .int('Enter the age in years')
      .min(MIN_AGE, `Trekkers must be at least ${MIN_AGE} years old`)
      .max(MAX_AGE, `Trekkers must be ${MAX_AGE} or younger`),
  ),
  gender: z.enum(['female', 'male', 'other'], 'Choose a gender'),
  nationality: z.string().refine(isCountryCode, 'Choose a nationality'),
  idType: z.enum(ID_TYPES, 'Choose an ID type'),
  idNumber: z.string().overwrite(normalizeCode),
  idDocumentId: idSchema.nullable(),
});

const idFieldsSchema = passengerFieldsSchema.pick({ idType: true, idNumber: true });

function createPassengerSchema(isMaskedNumberAllowed: (idNumber: string) => boolean) {
  const findError = ({ idType, idNumber }: z.infer<typeof idFieldsSchema>) => {
    const isMaskRejected =
      isMaskedAadhaar(idNumber) && !(idType === 'aadhaar' && isMaskedNumberAllowed(idNumber));
    return findIdNumberError(idType, isMaskRejected ? '' : idNumber);
  };
  return passengerFieldsSchema
    .refine((passenger) => findError(passenger) === null, {
      path: ['idNumber'],
      error: (issue) => findError(idFieldsSchema.parse(issue.input)),
      // Runs even when other fields are invalid, so that a form shows all its errors at once.
      when: (payload) => idFieldsSchema.safeParse(payload.value).success,
    })
    .transform((passenger) => ({
      ...passenger,
      idNumber: maskIdNumber(passenger.idType, passenger.idNumber),
    }));
}

export const passengerSchema = createPassengerSchema(() => true);

export type Passenger = z.infer<typeof passengerSchema>;

export type PassengerInput = z.input<typeof passengerSchema>;

/** Requires all twelve Aadhaar digits unless the field still equals `storedIdNumber`. */
export function createPassengerFormSchema(storedIdNumber: string | undefined) {
  return createPassengerSchema((idNumber) => idNumber === storedIdNumber);
}
