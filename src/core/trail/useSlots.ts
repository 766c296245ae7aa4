import { useLiveDocument, useLiveQuery } from '@/core/server';
import { AppError, hasErrorCode } from '@/domain/common/errors';
import { addDays, BOOKING_WINDOW_DAYS, toTrailDate } from '@/domain/common/time';
import { getRemainingCount, selectSlots } from '@/domain/trail';

/** Listens to the slots of the booking window. */
export function useSlots(now: number) {
  const today = toTrailDate(now);
  return useLiveQuery(selectSlots(today, addDays(today, BOOKING_WINDOW_DAYS - 1)));
}

/** Returns `error`, except that a lack of capacity follows the live slot and ends once `count` fits. */
export function useLiveCapacityError(
  error: Error | null,
  slotId: string | undefined,
  count: number,
): Error | null {
  const { data: slot } = useLiveDocument(
    'slots',
    slotId && hasErrorCode(error, 'insufficient_capacity') ? slotId : null,
  );
  if (!error || !slot) return error;
  const remainingCount = getRemainingCount(slot);
  return remainingCount >= count ? null : new AppError('insufficient_capacity', { count: remainingCount });
}
