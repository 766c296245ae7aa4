import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { HOUR_MS } from '@/domain/common/time';
import type { Refund } from '@/domain/payment';
import { recordAudit } from '../account';
import { ServiceError } from '../common/ServiceError';
import { trackChannel } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { PROCESS_REFUND, updateRefund } from './refunds';
import { synchronizeRefunds, toRefundChanges } from './refundSynchronization';

/** Submits a pending refund if the processor does not have it yet. Returns the refund's status. */
async function submitRefund(context: ServerContext, refundId: string): Promise<Refund['status']> {
  const storedRefund = await context.database.find('refunds', refundId);
  // An earlier request may have succeeded without a response, or staff may have sent the money themselves.
  if (storedRefund?.status === 'pending')
    await synchronizeRefunds(context, storedRefund.paymentId, storedRefund.bookingId);

  return context.database.runAtomic(async (unit) => {
    const refund = await unit.find('refunds', refundId);
    if (refund?.status !== 'pending' || refund.processorRefundId) return refund?.status ?? 'done';
    const { paymentId, amount, retryCount } = refund;
    const changes = toRefundChanges(
      await context.payments.createRefund({
        paymentId,
        amount,
        reference: refundId,
        idempotencyKey: `${refundId}-${retryCount}`,
      }),
    );
    await updateRefund(context, unit, refund, changes);
    return changes.status;
  });
}

export const processRefundTask: TaskHandler<{ refundId: string }> = {
  ...PROCESS_REFUND,
  // About 20 hours of retries.
  maxFailureCount: 30,
  async run(context, { refundId }) {
    const status = await trackChannel(context.database, 'payment', () => submitRefund(context, refundId));
    return status === 'pending' ? { repeatAfterMs: HOUR_MS } : undefined;
  },
  async recordOutcome(context, unit, { refundId }, error) {
    if (!error) return;
    const refund = await unit.find('refunds', refundId);
    const failureReason = error instanceof ServiceError ? error.description : 'An internal error';
    if (refund?.status === 'pending')
      await updateRefund(context, unit, refund, { status: 'failed', failureReason });
  },
};

function formatAuditSubject(refund: Refund): string {
  return `${formatBookingId(refund.bookingId)}: ${formatRupees(refund.amount)}`;
}

export const retryRefund: Handler<'retryRefund'> = (context, { refundId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'done') return;
    if (refund.status === 'failed') {
      await updateRefund(context, unit, refund, {
        status: 'pending',
        processorRefundId: null,
        retryCount: refund.retryCount + 1,
      });
    }
    enqueueTask(unit, processRefundTask, { refundId });
    recordAudit(unit, caller, 'refund_retried', formatAuditSubject(refund));
  });

/** Records that a failed refund was paid outside the processor. */
export const markRefundPaid: Handler<'markRefundPaid'> = (context, { refundId, method }, caller) =>
  context.database.runAtomic(async (unit) => {
    const refund = await unit.find('refunds', refundId);
    if (!refund || refund.status === 'done') return;
    if (refund.status === 'pending') throw new AppError('edit_conflict');
    await updateRefund(context, unit, refund, {
      status: 'done',
      processorRefundId: null,
      manualMethod: method,
    });
    recordAudit(unit, caller, 'refund_marked_paid', `${formatAuditSubject(refund)}, ${method}`);
  });
