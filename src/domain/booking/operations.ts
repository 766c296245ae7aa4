import { z } from 'zod';
import { emergencyContactSchema, mobileNumberSchema } from '@/domain/common/contactFields';
import { idSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import {
  declarationSubmissionSchema,
  healthStatementSchema,
  passengerStatementSchema,
  responsibleAdultsSchema,
} from '@/domain/declaration';
import { MAX_PARTY_SIZE, passengerSchema, vehicleSchema } from '@/domain/party';
import { type PaymentOrder, type PaymentOutcome, paymentReceiptSchema } from '@/domain/payment';
import type { Booking } from './booking';

const partySizeSchema = z.int().min(1).max(MAX_PARTY_SIZE);

const amountSchema = z.int().min(0);

const tripDetailsSchema = z.object({
  bookingId: bookingIdSchema,
  vehicle: vehicleSchema.nullable(),
  emergencyContact: emergencyContactSchema.nullable(),
  leadPhone: mobileNumberSchema.nullable(),
});

export const BOOKING_OPERATIONS = {
  createHold: {
    access: 'user',
    input: z.object({ requestId: idSchema, slotId: idSchema, count: partySizeSchema }),
    errors: [
      'slot_closed',
      'slot_started',
      'slot_outside_window',
      'insufficient_capacity',
      'hold_limit',
      'rate_limited',
    ],
  },
  joinWaitlist: {
    access: 'user',
    input: z.object({ slotId: idSchema, count: partySizeSchema }),
    errors: [
      'slot_closed',
      'slot_started',
      'slot_outside_window',
      'insufficient_capacity',
      'capacity_available',
      'waitlist_refused',
      'hold_limit',
      'rate_limited',
    ],
  },
  leaveWaitlist: { access: 'user', input: z.object({ entryId: idSchema }), errors: [] },
  renewHold: {
    access: 'user',
    input: z.object({ bookingId: bookingIdSchema, count: partySizeSchema }),
    errors: [
      'hold_expired',
      'slot_closed',
      'slot_started',
      'insufficient_capacity',
      'hold_limit',
      'rate_limited',
    ],
  },
  updateHold: {
    access: 'user',
    input: z.object({
      bookingId: bookingIdSchema,
      count: partySizeSchema,
      outdatedOrderId: idSchema.nullable(),
    }),
    errors: ['hold_expired', 'already_paid', 'slot_closed', 'slot_started', 'insufficient_capacity'],
  },
  releaseHold: { access: 'user', input: z.object({ bookingId: bookingIdSchema }), errors: ['already_paid'] },
  createOrder: {
    access: 'user',
    input: tripDetailsSchema.extend({
      passengers: z.array(passengerSchema).min(1).max(MAX_PARTY_SIZE),
      declarations: declarationSubmissionSchema,
      expectedAmount: amountSchema,
    }),
    errors: [
      'hold_expired',
      'already_paid',
      'slot_closed',
      'party_invalid',
      'id_document_missing',
      'declarations_invalid',
      'form_outdated',
      'fare_changed',
      'payment_unavailable',
      'rate_limited',
    ],
  },
  verifyPayment: {
    access: 'user',
    input: z.object({
      orderId: idSchema,
      receipt: paymentReceiptSchema.nullable(),
      /** The user says that they did not pay, so the attempts that are unanswered now no longer count as pending. */
      isAbandoned: z.boolean().default(false),
    }),
    errors: ['signature_invalid', 'payment_unavailable', 'rate_limited'],
  },
  cancelBooking: {
    access: 'user',
    input: z.object({ bookingId: bookingIdSchema, expectedRefund: amountSchema }),
    errors: ['change_not_allowed', 'refund_changed'],
  },
  rescheduleBooking: {
    access: 'user',
    input: z.object({ bookingId: bookingIdSchema, slotId: idSchema, expectedAmount: amountSchema }),
    errors: [
      'change_not_allowed',
      'fare_changed',
      'slot_closed',
      'slot_started',
      'slot_outside_window',
      'insufficient_capacity',
      'payment_unavailable',
      'rate_limited',
    ],
  },
  removePassengers: {
    access: 'user',
    input: z.object({
      bookingId: bookingIdSchema,
      passengerIds: z.array(idSchema).min(1).max(MAX_PARTY_SIZE),
      responsibleAdults: responsibleAdultsSchema,
      expectedRefund: amountSchema,
    }),
    errors: ['change_not_allowed', 'refund_changed', 'declarations_invalid', 'slot_closed'],
  },
  replacePassenger: {
    access: 'user',
    input: z.object({
      bookingId: bookingIdSchema,
      replacedId: idSchema,
      passenger: passengerSchema,
      statement: passengerStatementSchema,
      formVersion: z.int(),
      waiverAccepted: z.literal(true),
      responsibleAdults: responsibleAdultsSchema,
      expectedAmount: amountSchema,
    }),
    errors: [
      'change_not_allowed',
      'party_invalid',
      'id_document_missing',
      'declarations_invalid',
      'form_outdated',
      'fare_changed',
      'payment_unavailable',
      'rate_limited',
    ],
  },
  correctPassenger: {
    access: 'user',
    /** Only the passenger's `name` and `idNumber` are applied. */
    input: z.object({ bookingId: bookingIdSchema, passenger: passengerSchema }),
    errors: ['change_not_allowed', 'rate_limited'],
  },
  updateTripDetails: {
    access: 'user',
    input: tripDetailsSchema.partial({ vehicle: true, emergencyContact: true, leadPhone: true }),
    errors: ['change_not_allowed', 'rate_limited'],
  },
  updateHealthAnswers: {
    access: 'user',
    /** `baseRevision` is the revision that the user edited. */
    input: healthStatementSchema.extend({
      bookingId: bookingIdSchema,
      passengerId: idSchema,
      baseRevision: z.int().min(1),
    }),
    errors: ['declarations_invalid', 'declarations_locked', 'answers_changed', 'rate_limited'],
  },
  setResponsibleAdults: {
    access: 'user',
    input: z.object({ bookingId: bookingIdSchema, responsibleAdults: responsibleAdultsSchema }),
    errors: ['declarations_invalid', 'declarations_locked', 'rate_limited'],
  },
} satisfies Record<string, OperationSpec>;

interface BookingOutput {
  booking: Booking;
}

export interface BookingOutputs {
  createHold: BookingOutput;
  renewHold: BookingOutput;
  updateHold: BookingOutput;
  removePassengers: BookingOutput;
  correctPassenger: BookingOutput;
  updateTripDetails: BookingOutput;
  /** `order` is null when no fare difference is due and the passenger has been replaced. */
  replacePassenger: BookingOutput & { order: PaymentOrder | null };
  releaseHold: BookingOutput;
  createOrder: BookingOutput & { order: PaymentOrder };
  verifyPayment: BookingOutput & { outcome: PaymentOutcome };
  cancelBooking: BookingOutput;
  /** `order` is null when no fare difference is due and the booking has been moved. */
  rescheduleBooking: BookingOutput & { order: PaymentOrder | null };
  updateHealthAnswers: BookingOutput;
  setResponsibleAdults: BookingOutput;
}
