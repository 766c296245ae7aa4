import { getUserContact } from '@/domain/account';
import { isPaid, isUpcoming, selectCompanionTrips, truncateIdNumbers } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { selectWaitlistEntries } from '@/domain/trail';
import { assertRoleRemovable, getContactId, getUserLockId } from '../account';
import { selectBookingsWithIdDocument, selectUserBookings, updateBooking } from '../booking';
import { unlinkCompanion } from '../companion';
import { deleteMatches, processEach } from '../database/batchProcessing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import { deleteIdFile } from '../party';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { deleteWaitlistEntry } from '../waitlist';
import { selectOwnedDocuments, selectUnfinishedRefund } from './queries';

async function assertNothingOutstanding(unit: UnitOfWork, userId: string): Promise<void> {
  // A new booking writes the hold, and a late payment can still confirm an expired booking.
  await unit.findGuarded('holds', userId);
  const bookings = await unit.list(
    selectUserBookings(userId, ['pending_payment', 'expired', 'confirmed', 'entered']),
  );
  for (const { id } of bookings) unit.guard('bookings', id);
  const upcomingBookings = bookings.filter((booking) => isUpcoming(booking, unit.now));
  if (upcomingBookings.length > 0) {
    throw new AppError('account_in_use', { reason: upcomingBookings.some(isPaid) ? 'booking' : 'hold' });
  }
  if ((await unit.list(selectCompanionTrips(userId))).some(({ status }) => status === 'entered'))
    throw new AppError('account_in_use', { reason: 'on_trail' });
  const refunds = await unit.list(selectUnfinishedRefund(userId));
  if (refunds.length > 0) throw new AppError('account_in_use', { reason: 'refund' });
}

async function leaveCompanionTrips(database: Database, userId: string): Promise<void> {
  for (const { id } of await database.listAll(selectOwnedDocuments('companionTrips', userId))) {
    await database.runAtomic(async (unit) => {
      unlinkCompanion(unit, await unit.get('bookings', id), userId);
      unit.delete('companionTrips', `${id}.${userId}`);
    });
  }
}

/** Removes what the operator's records do not need. A trek with an SOS keeps everything. */
async function minimizeRecords(database: Database, userId: string): Promise<void> {
  await processEach(database, selectOwnedDocuments('bookings', userId), ({ id }) =>
    database.runAtomic(async (unit) => {
      const booking = await unit.get('bookings', id);
      if (!booking.hasSos)
        updateBooking(unit, booking, {
          ...truncateIdNumbers(booking),
          emergencyContact: null,
          leadPhone: null,
        });
    }),
  );
  await processEach(
    database,
    selectOwnedDocuments('declarations', userId),
    ({ id, bookingId, emergencyContact }) =>
      database.runAtomic(async (unit) => {
        if (emergencyContact && !(await unit.get('bookings', bookingId)).hasSos)
          unit.merge('declarations', id, { emergencyContact: null });
      }),
  );
}

async function deleteUserData({ database, auth }: ServerContext, userId: string): Promise<void> {
  // Unlike deleteUser, deleteUsers succeeds for a user that does not exist.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
  await database.runAtomic(async (unit) => {
    for (const entry of await unit.list(selectWaitlistEntries(userId))) deleteWaitlistEntry(unit, entry);
  });
  await leaveCompanionTrips(database, userId);
  await minimizeRecords(database, userId);
  for (const collection of ['passengers', 'vehicles', 'alerts', 'acknowledgements'] as const) {
    await deleteMatches(database, selectOwnedDocuments(collection, userId));
  }
  await processEach(database, selectOwnedDocuments('idDocuments', userId), (document) =>
    database.runAtomic(async (unit) => {
      const bookings = await unit.list(selectBookingsWithIdDocument(document.id));
      if (!bookings.some((booking) => booking.hasSos)) deleteIdFile(unit, document);
    }),
  );
}

export const deleteUserDataTask: TaskHandler<{ userId: string }> = {
  kind: 'deleteUserData',
  queue: 'tasks',
  maxFailureCount: Infinity,
  run: (context, { userId }) => deleteUserData(context, userId),
};

export const deleteAccount: Handler<'deleteAccount'> = ({ database }, _input, { userId, mailboxId }) =>
  database.runAtomic(async (unit) => {
    const user = await unit.find('users', userId);
    if (!user) return;
    await assertNothingOutstanding(unit, userId);
    await assertRoleRemovable(unit, user, userId);
    unit.delete('accounts', getContactId(getUserContact(user)));
    unit.delete('users', userId);
    unit.delete('readMarks', userId);
    for (const ownerId of [userId, mailboxId]) unit.delete('locks', getUserLockId(ownerId));
    enqueueTask(unit, deleteUserDataTask, { userId });
  });
