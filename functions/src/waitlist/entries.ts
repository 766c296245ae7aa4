import { AppError } from '@/domain/common/errors';
import {
  findSlotRestriction,
  findWaitlistRefusal,
  getSlotDate,
  MAX_WAITLISTS_PER_ACCOUNT,
  removeWaitingParty,
  type Slot,
  type WaitingParty,
  type WaitlistEntry,
} from '@/domain/trail';
import { getActiveUser, getUserLockId } from '../account';
import { getHoldAllowance, reclaimCapacity } from '../booking';
import { processEach } from '../database/batchProcessing';
import { acquireLock } from '../database/locks';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import { changeDateSlots, changeSlot, getSlot, settleDate } from '../trail';
import { selectDueWaitlists, selectMailboxEntries } from './queries';

function addWaitingParty(slot: Slot, party: WaitingParty, now: number): Slot {
  const restriction = findSlotRestriction(slot, party.count, now) ?? 'capacity_available';
  if (restriction !== 'insufficient_capacity') throw new AppError(restriction);
  const reason = findWaitlistRefusal(slot, party.count, now);
  if (reason) throw new AppError('waitlist_refused', { reason });
  return { ...slot, waitlist: [...slot.waitlist, party] };
}

export const joinWaitlist: Handler<'joinWaitlist'> = (
  context,
  { slotId, count },
  { userId, mailboxId, contact },
) =>
  context.database.runAtomic(async (unit) => {
    await acquireLock(unit, getUserLockId(mailboxId));
    const [entries, dateSlots] = await Promise.all([
      unit.list(selectMailboxEntries(mailboxId)),
      reclaimCapacity(context, slotId, count),
      getHoldAllowance(unit, mailboxId, getSlotDate(slotId)),
      getActiveUser(unit, userId),
      consumeRateLimit(context.database, unit, RATE_LIMITS.waitlistJoins, mailboxId),
    ]);
    const existing = entries.find((entry) => entry.slotId === slotId);
    if (existing?.userId === userId && existing.count === count) return;
    if (existing) throw new AppError('waitlist_refused', { reason: 'already_waiting' });
    if (entries.length >= MAX_WAITLISTS_PER_ACCOUNT)
      throw new AppError('waitlist_refused', { reason: 'account_limit' });

    const party = { id: unit.createId(), count, offerExpiresAt: null };
    unit.set('waitlistEntries', party.id, {
      ...party,
      userId,
      mailboxId,
      contact,
      slotId,
      startsAt: getSlot(dateSlots, slotId).startsAt,
    });
    changeSlot(unit, slotId, (slot) => addWaitingParty(slot, party, unit.now));
  });

export function deleteWaitlistEntry(unit: UnitOfWork, { id, slotId }: WaitlistEntry): void {
  unit.delete('waitlistEntries', id);
  changeDateSlots(unit, getSlotDate(slotId), (slots) => slots.map((slot) => removeWaitingParty(slot, id)));
}

export const leaveWaitlist: Handler<'leaveWaitlist'> = ({ database }, { entryId }, { userId }) =>
  database.runAtomic(async (unit) => {
    const entry = await unit.find('waitlistEntries', entryId);
    if (entry?.userId === userId) deleteWaitlistEntry(unit, entry);
  });

export function expireOffers({ database, clock }: ServerContext, signal: AbortSignal): Promise<void> {
  return processEach(
    database,
    selectDueWaitlists(clock.getTime()),
    ({ date }) => settleDate(database, date),
    signal,
  );
}
