import { z } from 'zod';
import type { User } from '@/domain/account/user';
import type { Booking } from '@/domain/booking/booking';
import { contactSchema, emergencyContactSchema } from '@/domain/common/contact';
import { idSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import { normalizeCode } from '@/domain/common/text';
import { declarationSubmissionSchema, healthStatementSchema } from '@/domain/declaration/declaration';
import { MAX_PARTY_SIZE, passengerSchema } from '@/domain/party/passenger';
import { vehicleSchema } from '@/domain/party/vehicle';
import { type PaymentOrder, type PaymentOutcome, paymentReceiptSchema } from '@/domain/payment/payment';
import { sosRequestSchema, type SosStatus } from '@/domain/sos/sos';

const partySizeSchema = z.int().min(1).max(MAX_PARTY_SIZE);
const amountSchema = z.int().min(0);

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, 'Enter the 6-digit code');

export const TREKKER_OPERATIONS = {
  getServerTime: { access: 'guest', input: z.object({}), errors: [] },
  refreshWeather: { access: 'guest', input: z.object({}), errors: [] },
  requestCode: {
    access: 'guest',
    input: z.object({ contact: contactSchema }),
    errors: ['rate_limited', 'sms_unavailable', 'delivery_failed'],
  },
  verifyCode: {
    access: 'guest',
    input: z.object({ contact: contactSchema, code: signInCodeSchema, requestId: idSchema.optional() }),
    errors: ['code_rejected', 'rate_limited'],
  },
  deleteAccount: {
    access: 'user',
    input: z.object({}),
    errors: ['account_in_use', 'last_administrator', 'own_role'],
  },
  createHold: {
    access: 'user',
    input: z.object({ requestId: idSchema, slotId: idSchema, count: partySizeSchema }),
    errors: ['slot_closed', 'slot_started', 'slot_outside_window', 'insufficient_capacity', 'rate_limited'],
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
    input: z.object({
      bookingId: bookingIdSchema,
      passengers: z.array(passengerSchema).min(1).max(MAX_PARTY_SIZE),
      vehicle: vehicleSchema.nullable(),
      emergencyContact: emergencyContactSchema.nullable(),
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
    input: z.object({ orderId: idSchema, receipt: paymentReceiptSchema.nullable() }),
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
  updateHealthAnswers: {
    access: 'user',
    input: healthStatementSchema.extend({ bookingId: bookingIdSchema, passengerId: idSchema }),
    errors: ['declarations_invalid', 'declarations_locked', 'rate_limited'],
  },
  raiseSos: { access: 'user', input: sosRequestSchema, errors: ['rate_limited'] },
} satisfies Record<string, OperationSpec>;

export interface TrekkerOutputs {
  getServerTime: void;
  refreshWeather: void;
  requestCode: { resendAt: number };
  verifyCode: { token: string; user: User };
  deleteAccount: void;
  createHold: Booking;
  updateHold: Booking;
  releaseHold: Booking;
  createOrder: PaymentOrder;
  verifyPayment: { outcome: PaymentOutcome; booking: Booking };
  cancelBooking: Booking;
  /** `order` is null when no fare difference is due and the booking has been moved. */
  rescheduleBooking: { booking: Booking; order: PaymentOrder | null };
  updateHealthAnswers: Booking;
  raiseSos: { status: SosStatus };
}
