import { getUserContact } from '@/domain/account';
import { createBookingNotification } from '@/domain/alert';
import { formatBookingId } from '@/domain/common/bookingId';
import { formatRupees } from '@/domain/common/money';
import { selectAdministrators } from '../account';
import { enqueueMessage, notifyUser, toSmsAmount } from '../alert';
import type { TaskHandler } from '../tasks/outbox';

export const reportFailedRefundTask: TaskHandler<{ refundId: string }> = {
  kind: 'reportFailedRefund',
  queue: 'tasks',
  maxFailureCount: Infinity,
  run: (context, { refundId }) =>
    context.database.runAtomic(async (unit) => {
      const refund = await unit.find('refunds', refundId);
      if (refund?.status !== 'failed') return;
      const { amount, bookingId } = refund;
      const title = `A refund of ${formatRupees(amount)} has failed`;
      const body = `Booking ${formatBookingId(bookingId)}, ${refund.payer}. Reason: ${refund.failureReason}`;
      const topic = `failed-refund-${refundId}`;
      for (const admin of await unit.list(selectAdministrators())) {
        const notification = createBookingNotification(bookingId, {
          id: `${topic}-${refund.retryCount}`,
          title,
          body,
          createdAt: unit.now,
        });
        notifyUser(
          context,
          unit,
          admin.id,
          {
            ...notification,
            severity: 'warning',
            canBeMuted: false,
            subject: { kind: 'refund', id: refundId },
          },
          topic,
        );
        const sms = { template: 'refundNeedsAction', values: { ...toSmsAmount(amount), bookingId } } as const;
        enqueueMessage(
          unit,
          getUserContact(admin),
          {
            subject: title,
            paragraphs: [body, 'Retry it, or record another way of paying, under Refunds in Shola Pass.'],
            sms,
          },
          { topic: `${topic}-${admin.id}` },
        );
      }
    }),
};
