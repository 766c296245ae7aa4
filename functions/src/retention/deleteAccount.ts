import { isPaid, isUpcoming } from '@/domain/booking/booking';
import { AppError } from '@/domain/common/errors';
import { getUserContact } from '@/domain/account/user';
import type { ServerContext } from '../runtime/context';
import { deleteMatches, processEach } from '../database/batchProcessing';
import {
  selectBookingsWithIdDocument,
  selectOwnedDocuments,
  selectUnfinishedRefund,
  selectUserBookings,
} from '../database/queries';
import type { UnitOfWork } from '../database/UnitOfWork';
import { deleteIdFile } from '../party/idFileStorage';
import type { Handler } from '../runtime/handler';
import { enqueueTask, type TaskHandler } from '../tasks/outbox';
import { assertRoleRemovable } from '../account/roles';
import { getContactId } from '../account/users';

async function assertNothingOutstanding(unit: UnitOfWork, userId: string): Promise<void> {
  const bookings = await unit.list(selectUserBookings(userId, ['pending_payment', 'confirmed', 'entered']));
  const upcomingBookings = bookings.filter((booking) => isUpcoming(booking, unit.now));
  if (upcomingBookings.length > 0) {
    throw new AppError('account_in_use', { reason: upcomingBookings.some(isPaid) ? 'booking' : 'hold' });
  }
  const refunds = await unit.list(selectUnfinishedRefund(userId));
  if (refunds.length > 0) throw new AppError('account_in_use', { reason: 'refund' });
}

async function deleteUserData({ database, auth }: ServerContext, userId: string): Promise<void> {
  // Unlike deleteUser, deleteUsers succeeds for a user that does not exist.
  await auth.deleteUsers([userId]);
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

export const deleteUserDataTask: TaskHandler<'deleteUserData'> = {
  maxFailureCount: Infinity,
  run: (context, { userId }) => deleteUserData(context, userId),
};

export const deleteAccount: Handler<'deleteAccount'> = ({ database }, _input, { userId }) =>
  database.runAtomic(async (unit) => {
    const user = await unit.find('users', userId);
    if (!user) return;
    await assertNothingOutstanding(unit, userId);
    await assertRoleRemovable(unit, user, userId);
    unit.delete('accounts', getContactId(getUserContact(user)));
    unit.delete('users', userId);
    unit.delete('readMarks', userId);
    enqueueTask(unit, 'deleteUserData', { userId });
  });
