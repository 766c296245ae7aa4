import { useLiveQuery } from '@/core/server';
import { addDays, BOOKING_WINDOW_DAYS, toTrailDate } from '@/domain/common/time';
import { selectSlots } from '@/domain/trail';

/** Listens to the slots of the booking window. */
export function useSlots(now: number) {
  const today = toTrailDate(now);
  return useLiveQuery(selectSlots(today, addDays(today, BOOKING_WINDOW_DAYS - 1)));
}
