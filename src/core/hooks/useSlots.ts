import { selectSlots } from '../models/queries';
import { addDays, BOOKING_WINDOW_DAYS, toTrailDate } from '../models/time';
import { useLiveQuery } from './useServerData';

/** Listens to the slots of the booking window. */
export function useSlots(now: number) {
  const today = toTrailDate(now);
  return useLiveQuery(selectSlots(today, addDays(today, BOOKING_WINDOW_DAYS - 1)));
}
