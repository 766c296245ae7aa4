import { formatBookingId } from '@/domain/common/bookingId';
import { AppError } from '@/domain/common/errors';
import { formatRupees } from '@/domain/common/money';
import { HOUR_MS } from '@/domain/common/time';
import type { Refund } from '@/domain/payment';
import { recordAudit } from '../account';
import type { ProcessorRefund } from '../adapters/ports';
import type { UnitOfWork } from '../database/UnitOfWork';
import { trackChannel } from '../runtime/channelStatus';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { PROCESS_REFUND, updateRefund } from './refunds';

const STATUS_BY_PROCESSOR_STATUS = { pending: 'pending', processed: 'done', failed: 'failed' } as const;

/** Ignores the failed attempts that came before the latest retry. */
async function findProcessorRefund({ payments }: ServerContext, refund: Refund) {
  return (await payments.listRefunds(refund.paymentId)).find(
    ({ id, reference, status }) =>
      reference === refund.id && (status !== 'failed' || id === refund.processorRefundId),
  );
}

async function applyProcessorStatus(
  context: ServerContext,
  unit: UnitOfWork,
  refund: Refund,
  processorRefund: ProcessorRefund,
): Promise<Refund['status']> {
  const status = STATUS_BY_PROCESSOR_STATUS[processorRefund.status];
  await updateRefund(context, unit, refund, { status, processorRefundId: processorRefund.id });
  return status;
}

/** Submits a pending refund if the processor does not have it yet. Returns the refund's status. */
function submitRefund(context: ServerContext, refundId: string): Promise<Refund['status']> {
  return context.database.runAtomic(async (unit) => {
    const refund = await unit.get('refunds', refundId);
    if (refund.status !== 'pending') return refund.status;
    // An earlier request may have succeeded without a response.
    const processorRefund =
      (await findProcessorRefund(context, refund)) ??
      (await context.payments.createRefund({
        paymentId: refund.paymentId,
        amount: refund.amount,
        reference: refund.id,
        idempotencyKey: `${refund.id}-${refund.retryCount}`,
      }));
    return applyProcessorStatus(context, unit, refund, processorRefund);
  });
}

/** Stores the processor's final status in any state: a bank can still return a processed refund. */
export function synchronizeRefund(context: ServerContext, refundId: string): Promise<void> {
  return context.database.runAtomic(async (unit) => {
    const refund = await unit.find('refunds', refundId);
    const isPaidManually = refund?.status === 'done' && refund.processorRefundId === null;
    if (!refund || isPaidManually) return;
    const processorRefund = await findProcessorRefund(context, refund);
    if (processorRefund && processorRefund.status !== 'pending')
      await applyProcessorStatus(context, unit, refund, processorRefund);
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
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'pending') await updateRefund(context, unit, refund, { status: 'failed' });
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

/** Records that a failed refund was paid outside this system. */
export const markRefundPaid: Handler<'markRefundPaid'> = (context, { refundId }, caller) =>
  context.database.runAtomic(async (unit) => {
    const refund = await unit.get('refunds', refundId);
    if (refund.status === 'done') return;
    if (refund.status === 'pending') throw new AppError('edit_conflict');
    await updateRefund(context, unit, refund, { status: 'done', processorRefundId: null });
    recordAudit(unit, caller, 'refund_marked_paid', formatAuditSubject(refund));
  });
