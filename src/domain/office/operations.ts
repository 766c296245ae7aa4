import { z } from 'zod';
import { createLineSchema, dateSchema } from '@/domain/common/fields';
import { bookingIdSchema, type OperationSpec } from '@/domain/common/operation';
import { countDates } from '@/domain/common/time';
import { type BookingFile, type DayTakings, type LedgerRow, MAX_TAKINGS_DAYS } from './office';

export const takingsRangeSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, 'The last date is before the first')
  .refine(
    ({ firstDate, lastDate }) => countDates(firstDate, lastDate) <= MAX_TAKINGS_DAYS,
    `Choose at most ${MAX_TAKINGS_DAYS} days at a time`,
  );

export const OFFICE_OPERATIONS = {
  readBooking: { access: 'admin', input: z.object({ bookingId: bookingIdSchema }), errors: [] },
  resendTicket: {
    access: 'admin',
    input: z.object({ bookingId: bookingIdSchema }),
    errors: ['change_not_allowed'],
  },
  cancelForOffice: {
    access: 'admin',
    input: z.object({ bookingId: bookingIdSchema, reason: createLineSchema(200, 'Give the reason') }),
    errors: ['change_not_allowed', 'slot_closed'],
  },
  getTakings: { access: 'admin', input: takingsRangeSchema, errors: [] },
  listLedger: { access: 'admin', input: takingsRangeSchema, errors: [] },
} satisfies Record<string, OperationSpec>;

export interface OfficeOutputs {
  readBooking: BookingFile;
  getTakings: { days: DayTakings[] };
  listLedger: { rows: LedgerRow[] };
}
