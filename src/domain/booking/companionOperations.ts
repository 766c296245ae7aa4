import { z } from 'zod';
import { emergencyContactSchema } from '@/domain/common/contactFields';
import { createParsedSchema, idSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import { normalizeCode } from '@/domain/common/text';
import { healthStatementSchema } from '@/domain/declaration';
import type { Booking } from './booking';
import { INVITATION_CODE_LENGTH } from './companions';

const invitationCodeSchema = createParsedSchema((text) => {
  // People paste the link, or the whole message, as often as they type the code.
  const code = normalizeCode(/join\/([\w-]+)/.exec(text)?.[1] ?? text);
  return new RegExp(`^[A-Z0-9]{${INVITATION_CODE_LENGTH}}$`).test(code) ? code : null;
}, `Enter the ${INVITATION_CODE_LENGTH} letters and digits of the code`);

const passengerReferenceSchema = z.object({ bookingId: bookingIdSchema, passengerId: idSchema });

export const COMPANION_OPERATIONS = {
  createInvitation: {
    access: 'user',
    input: passengerReferenceSchema,
    errors: ['invitation_refused', 'rate_limited'],
  },
  withdrawInvitation: { access: 'user', input: passengerReferenceSchema, errors: [] },
  readInvitation: {
    access: 'user',
    input: z.object({ code: invitationCodeSchema }),
    errors: ['invitation_refused', 'rate_limited'],
  },
  acceptInvitation: {
    access: 'user',
    input: healthStatementSchema.extend({
      code: invitationCodeSchema,
      formVersion: z.int(),
      waiverAccepted: z.literal(true),
      emergencyContact: emergencyContactSchema.nullable(),
    }),
    errors: ['invitation_refused', 'declarations_invalid', 'form_outdated', 'rate_limited'],
  },
  setEmergencyContact: {
    access: 'user',
    input: z.object({ bookingId: bookingIdSchema, emergencyContact: emergencyContactSchema.nullable() }),
    errors: ['declarations_locked', 'rate_limited'],
  },
  leaveTrip: { access: 'user', input: z.object({ bookingId: bookingIdSchema }), errors: ['account_in_use'] },
} satisfies Record<string, OperationSpec>;

export interface InvitationSummary extends Pick<Booking, 'trekName' | 'startsAt' | 'leadName'> {
  bookingId: string;
  passengerName: string;
  /** True if the caller has already accepted it. */
  isAccepted: boolean;
}

export interface CompanionOutputs {
  createInvitation: { booking: Booking };
  withdrawInvitation: { booking: Booking };
  readInvitation: InvitationSummary;
  acceptInvitation: { booking: Booking };
  setEmergencyContact: { booking: Booking };
  leaveTrip: { booking: Booking };
}
