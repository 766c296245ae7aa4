import { type Booking, HOLD_DURATION_MS, isPaid } from '@/domain/booking';
import { AppError } from '@/domain/common/errors';
import { sumBy } from '@/domain/common/objects';
import { getEndOfDay, MINUTE_MS, toTrailDate } from '@/domain/common/time';
import { isShortOfCapacity, type Slot } from '@/domain/trail';
import type { UnitOfWork } from '../database/UnitOfWork';
import { getSlot } from '../trail';

const DAILY_ALLOWANCE_MS = 45 * MINUTE_MS;
const MIN_HOLD_DURATION_MS = MINUTE_MS;

/** The unpaid holds of one mailbox on one date, during one day. Each hold's duration has its own field. */
interface HoldUsage {
  id: string;
  expiresAt: number;
  [durationField: string]: number | string;
}

declare module '../database/collections' {
  interface ServerCollections {
    holdUsages: HoldUsage;
  }
}

function getUsageId(mailboxId: string, date: string, now: number): string {
  return `${mailboxId}.${date}.${toTrailDate(now)}`;
}

function getDurationField({ id, holdCharge }: Booking): string {
  return `hold_${id}_${holdCharge?.startedAt}`;
}

/** Returns the time that the mailbox may still hold capacity on `date` today. `replaced` counts only until now. */
export async function getHoldAllowance(
  unit: UnitOfWork,
  mailboxId: string,
  date: string,
  replaced?: Booking | null,
): Promise<number> {
  const usage = await unit.find('holdUsages', getUsageId(mailboxId, date, unit.now));
  const durations = Object.entries(usage ?? {}).filter(([field]) => field.startsWith('hold_'));
  const usedMs = sumBy(durations, ([field, durationMs]) => {
    const unusedMs = replaced && field === getDurationField(replaced) ? replaced.holdExpiresAt - unit.now : 0;
    return Number(durationMs) - Math.max(0, unusedMs);
  });
  if (DAILY_ALLOWANCE_MS - usedMs < MIN_HOLD_DURATION_MS) throw new AppError('hold_limit');
  return DAILY_ALLOWANCE_MS - usedMs;
}

/** Returns the terms of a new hold. It is charged to the allowance only if its slot or its date is short of capacity. */
export async function grantHold(
  unit: UnitOfWork,
  mailboxId: string,
  { slotId, count }: Pick<Booking, 'slotId' | 'count'>,
  dateSlots: readonly Slot[],
  replaced: Booking | null,
  isOffer = false,
): Promise<Pick<Booking, 'holdExpiresAt' | 'holdCharge'>> {
  const slot = getSlot(dateSlots, slotId);
  const addedCount = count - (replaced?.slotId === slotId ? replaced.count : 0);
  const isCharged =
    slot.waitlist.length > 0 ||
    isShortOfCapacity([slot], addedCount) ||
    isShortOfCapacity(dateSlots, addedCount);
  if (!isCharged) return { holdExpiresAt: unit.now + HOLD_DURATION_MS, holdCharge: null };
  const allowanceMs = isOffer
    ? HOLD_DURATION_MS
    : await getHoldAllowance(unit, mailboxId, slot.date, replaced);
  return {
    holdExpiresAt: unit.now + Math.min(HOLD_DURATION_MS, allowanceMs),
    holdCharge: { usageId: getUsageId(mailboxId, slot.date, unit.now), startedAt: unit.now },
  };
}

/** A hold counts in full until it ends early, and not at all once it is paid. */
export function recordHoldUsage(unit: UnitOfWork, booking: Booking): void {
  if (!booking.holdCharge) return;
  const { usageId, startedAt } = booking.holdCharge;
  const endedAt = Math.min(booking.holdExpiresAt, booking.status === 'pending_payment' ? Infinity : unit.now);
  unit.merge('holdUsages', usageId, {
    id: usageId,
    expiresAt: getEndOfDay(startedAt),
    [getDurationField(booking)]: isPaid(booking) ? 0 : endedAt - startedAt,
  });
}
