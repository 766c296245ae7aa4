import type { Booking } from '@/domain/booking';
import { type Refund, selectBookingRefunds } from '@/domain/payment';
import type { SosEvent } from '@/domain/sos';
import { getFirstPurgeTime, updateBooking } from '../booking';
import { type IdentifiedCollection, processDocuments } from '../database/batchProcessing';
import type { ServerCollections } from '../database/collections';
import { BATCH_SIZE } from '../database/dueQuery';
import type { UnitOfWork } from '../database/UnitOfWork';
import { getDeclarationFields, getDeclarations, getForms } from '../declaration';
import { getInstructionKey, type NoticeDelivery, saveDelivery } from '../notice';
import { withRefund } from '../payment';
import type { ServerContext } from '../runtime/context';
import { extendBookingWindow } from '../trail';

/** Migrates one page after `cursor`. Returns the next cursor, or null at the end. It must be idempotent. */
type MigrationStep = (context: ServerContext, cursor: string) => Promise<string | null>;

function createCollectionStep<Name extends IdentifiedCollection>(
  collection: Name,
  migrate: (unit: UnitOfWork, document: ServerCollections[Name]) => Promise<unknown> | unknown,
): MigrationStep {
  return async ({ database }, cursor) => {
    const page = await database.list<Name>({
      collection,
      filters: [['id', '>', cursor]],
      orderBy: ['id', 'asc'],
      limit: BATCH_SIZE,
    });
    await processDocuments(database, collection, page, ({ id }) =>
      database.runAtomic(async (unit) => {
        const document = await unit.find(collection, id);
        if (document) await migrate(unit, document);
      }),
    );
    return page.at(-1)?.id ?? null;
  };
}

async function listOpenSosOnBooking(unit: UnitOfWork, event: SosEvent): Promise<void> {
  const booking = await unit.get('bookings', event.bookingId);
  if (event.status === 'resolved' || booking.openSosIds.includes(event.id)) return;
  unit.guard('sosEvents', event.id);
  updateBooking(unit, booking, { openSosIds: [...booking.openSosIds, event.id] });
}

/** Format 1 has one document per revision, with the ID `bookingId.noticeId.revision`. */
async function mergeDelivery(unit: UnitOfWork, { id }: NoticeDelivery): Promise<void> {
  const [bookingId = '', noticeId = '', revision] = id.split('.');
  if (!revision) return;
  const [booking, notice, merged] = await Promise.all([
    unit.get('bookings', bookingId),
    unit.get('notices', noticeId),
    unit.find('noticeDeliveries', `${bookingId}.${noticeId}`),
  ]);
  unit.delete('noticeDeliveries', id);
  if (notice.endsAt <= unit.now || (merged && Number(revision) !== notice.notifiedRevision)) return;
  saveDelivery(unit, noticeId, booking, {
    instructionKey: getInstructionKey(Number(revision), booking),
    toldUserIds: [booking.userId],
  });
}

/** Copies what format 1 kept only in declarations and refunds. Saving also rewrites the booking's projections. */
async function completeBooking(unit: UnitOfWork, booking: Booking): Promise<void> {
  if (booking.signerId !== null) return;
  const [declarations, refunds] = await Promise.all([
    getDeclarations(unit, booking),
    unit.list(selectBookingRefunds(booking.userId, booking.id)),
  ]);
  const fields = getDeclarationFields(booking.passengers, declarations, await getForms(unit, declarations));
  // A group that has already been admitted keeps the clearance that the gate saw.
  const { notClearedPassengerIds } = booking.status === 'confirmed' ? fields : booking;
  updateBooking(unit, booking, {
    ...fields,
    notClearedPassengerIds,
    refunds: refunds.reduce(withRefund, booking.refunds),
    // Format 1 kept ID numbers and unpaid bookings, so the retention job must see every booking again.
    purgeAt: getFirstPurgeTime(booking),
  });
}

/** Adds what the takings and the refund's card need. Format 1 has no payout time, and no method for a manual refund. */
async function completeRefund(unit: UnitOfWork, refund: Refund): Promise<void> {
  if (refund.payer !== undefined) return;
  const booking = await unit.get('bookings', refund.bookingId);
  const isPaidOut =
    refund.status === 'done' || (refund.status === 'pending' && refund.processorRefundId !== null);
  const manualMethod =
    refund.status === 'done' && refund.processorRefundId === null ? 'Paid by the trail office' : '';
  const completed = {
    ...refund,
    manualMethod,
    paidOutAt: isPaidOut ? refund.createdAt : null,
    payer: `${booking.leadName}, ${booking.leadContact}`,
  };
  unit.set('refunds', refund.id, completed);
  updateBooking(unit, booking, { refunds: withRefund(booking.refunds, completed) });
}

export const MIGRATION_STEPS: Record<string, MigrationStep> = {
  // Format 1 stored taken capacity as quota. Applying the pattern again restores the configured quotas.
  slots: (context) => extendBookingWindow(context).then(() => null),
  bookings: createCollectionStep('bookings', completeBooking),
  refunds: createCollectionStep('refunds', completeRefund),
  openSosEvents: createCollectionStep('sosEvents', listOpenSosOnBooking),
  noticeDeliveries: createCollectionStep('noticeDeliveries', mergeDelivery),
};
