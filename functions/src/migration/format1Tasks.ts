import { hasUsableTicket } from '@/domain/booking';
import { PAISE_PER_RUPEE } from '@/domain/common/money';
import { normalizeCode } from '@/domain/common/text';
import { affectsBooking } from '@/domain/notice';
import { selectBookingSosEvents } from '@/domain/sos';
import { TREK_ID } from '@/domain/trail';
import { enqueueMessage, type Message, toSmsAmount } from '../alert';
import { createTicketMessage, updateBooking } from '../booking';
import { createInstructionMessage, createLiftedMessage } from '../notice';
import type { TaskHandler } from '../tasks/outbox';

interface Format1Message extends Omit<Message, 'sms'> {
  sms: { template: string; values: Record<string, string | undefined> };
}

function getBookingId({ sms, paragraphs }: Format1Message): string {
  return normalizeCode(sms.values.bookingId ?? paragraphs.at(-1)?.slice(-10) ?? '');
}

/** Format 1 kept a message's text in its task, with SMS templates that no longer exist. */
const requeueMessageTask: TaskHandler<{ to: string; message: Format1Message; deliveryId: string | null }> = {
  kind: 'sendMessage',
  queue: 'tasks',
  maxFailureCount: Infinity,
  run: ({ database }, { to, message, deliveryId }) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', getBookingId(message));
      const notice = deliveryId ? await unit.get('notices', deliveryId.split('.')[1] ?? '') : null;
      const options = { bookingId: booking.id, noticeId: notice?.id };
      if (notice) {
        const isAffected = affectsBooking(notice, booking, unit.now);
        enqueueMessage(
          unit,
          to,
          isAffected
            ? createInstructionMessage(notice, booking, unit.now)
            : createLiftedMessage(notice, booking),
          options,
        );
      } else if (message.sms.template === 'refund') {
        const amount = Math.round(Number(message.sms.values.amount?.replace(/[₹,]/g, '')) * PAISE_PER_RUPEE);
        enqueueMessage(
          unit,
          to,
          {
            ...message,
            sms: { template: 'refundStarted', values: { ...toSmsAmount(amount), bookingId: booking.id } },
          },
          options,
        );
      } else if (hasUsableTicket(booking)) {
        enqueueMessage(
          unit,
          to,
          createTicketMessage(booking, await unit.find('treks', TREK_ID), 'Booking confirmed', true),
          options,
        );
      }
    }),
};

/** Makes the alarm due again, so that the minute job words it with what is true now. */
const requeueAlarmTask: TaskHandler<{ message: Format1Message }> = {
  kind: 'alertControlRoom',
  queue: 'urgentTasks',
  maxFailureCount: Infinity,
  run: ({ database }, { message }) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', getBookingId(message));
      if (message.sms.template === 'overdue')
        return void updateBooking(unit, booking, { nextOverdueAlertAt: unit.now });
      for (const event of await unit.list(selectBookingSosEvents(booking.userId, booking.id))) {
        if (event.status === 'open') unit.merge('sosEvents', event.id, { nextAlertAt: unit.now });
      }
    }),
};

export const FORMAT_1_TASK_HANDLERS: TaskHandler<unknown>[] = [requeueMessageTask, requeueAlarmTask];
