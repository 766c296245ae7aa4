import { formatBookingId } from '@/core/models/bookingId';
import { AppError } from '@/core/models/errors';
import { formatRupees } from '@/core/models/money';
import { createBookingNotification } from '@/core/models/notification';
import type { Refund } from '@/core/models/payment';
import { HOUR_MS } from '@/core/models/time';
import type { ServerContext } from '../context';
import { notifyUser } from '../messages/messageTasks';
import type { ProcessorRefund } from '../ports';
import { recordAudit } from '../runtime/audit';
import type { Handler } from '../runtime/handler';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';

const STATUS_BY_PROCESSOR_STATUS = { pending: 'pending', processed: 'done', failed: 'failed' } as const;

/** Looks for an existing refund first, because an earlier request may have succeeded without a response. */
async function findOrCreateProcessorRefund(
  { payments }: ServerContext,
  refund: Refund,
): Promise<ProcessorRefund> {
  const existing = (await payments.listRefunds(refund.paymentId)).find(
    ({ id, reference, status }) =>
      reference === refund.id && (status !== 'failed' || id === refund.processorRefundId),
  );
  if (existing) return existing;
  return payments.createRefund({
    paymentId: refund.paymentId,
    amount: refund.amount,
    reference: refund.id,
    idempotencyKey: `${refund.id}-${refund.retryCount}`,
  });
}

/** Submits a pending refund if necessary, and stores the processor's status. Returns that status. */
export async function synchronizeRefund(
  context: ServerContext,
  refundId: string,
): Promise<Refund['status'] | null> {
  const refund = await context.database.find('refunds', refundId);
  if (refund?.status !== 'pending') return refund?.status ?? null;
  const processorRefund = await findOrCreateProcessorRefund(context, refund);
  const status = STATUS_BY_PROCESSOR_STATUS[processorRefund.status];

  return context.database.runAtomic(async (unit) => {
    const current = await unit.get('refunds', refundId);
    if (current.status !== 'pending' || current.retryCount !== refund.retryCount) return current.status;
    unit.merge('refunds', refundId, { status, processorRefundId: processorRefund.id });
    if (status === 'done') {
      const notification = createBookingNotification(refund.bookingId, {
        id: `refund-${refundId}`,
        title: `${formatRupees(refund.amount)} refunded`,
        body: 'It usually reaches your account in 5 to 7 working days.',
        createdAt: unit.now,
      });
      notifyUser(context, unit, refund.userId, notification);
    }
    return status;
  });
}

export const processRefundTask: TaskHandler<'processRefund'> = {
  // About 20 hours of retries.
  maxFailureCount: 30,
  async run(context, { refundId }) {
    const status = await synchronizeRefund(context, refundId);
    return status === 'pending' ? { repeatAfterMs: HOUR_MS } : undefined;
  },
  async recordOutcome(unit, { refundId }, isSuccess) {
    if (isSuccess) return;
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'pending') unit.merge('refunds', refundId, { status: 'failed' });
  },
};

function describeRefund(refund: Refund): string {
  return `${formatBookingId(refund.bookingId)}: ${formatRupees(refund.amount)}`;
}

export const retryRefund: Handler<'retryRefund'> = ({ database }, { refundId }, caller) =>
  database.runAtomic(async (unit) => {
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'done') return;
    if (refund.status === 'failed') {
      unit.merge('refunds', refundId, {
        status: 'pending',
        processorRefundId: null,
        retryCount: refund.retryCount + 1,
      });
    }
    enqueueTask(unit, 'processRefund', { refundId });
    recordAudit(unit, caller, 'refund_retried', describeRefund(refund));
  });

/** Records that a failed refund was paid outside this system. */
export const markRefundPaid: Handler<'markRefundPaid'> = ({ database }, { refundId }, caller) =>
  database.runAtomic(async (unit) => {
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'done') return;
    if (refund.status === 'pending') throw new AppError('edit_conflict');
    unit.merge('refunds', refundId, { status: 'done' });
    recordAudit(unit, caller, 'refund_marked_paid', describeRefund(refund));
  });
