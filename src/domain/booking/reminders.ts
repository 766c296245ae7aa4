import { type AppNotification, createBookingNotification } from '@/domain/alert';
import { splitListItems } from '@/domain/common/text';
import { addDays, formatShortDate, formatTime, HOUR_MS, toEpochMs } from '@/domain/common/time';
import { describeReporting, type Trek } from '@/domain/trail';
import type { Booking } from './booking';

function listReminderTimes(booking: Booking): number[] {
  if (booking.status !== 'confirmed') return [];
  return [toEpochMs(addDays(booking.date, -1), '18:00'), booking.startsAt - HOUR_MS];
}

/**
 * Returns a confirmed booking's reminders in order. `createdAt` is the time each one is due. They name the
 * date and the clock time, because Android can show one an hour late and Alerts keeps it.
 */
export function listReminders(booking: Booking, trek: Trek | null): AppNotification[] {
  const { id, slotId, date, startsAt } = booking;
  const report = `${describeReporting(trek, startsAt)}.`;
  const packingText = splitListItems(trek?.packingList ?? '').join(' · ') || "everyone's ID";
  const helpText = trek?.helpPhone ? ` Help: ${trek.helpPhone}.` : '';
  const evening = {
    id: `reminder-${id}-${slotId}-evening`,
    title: `Your trek is on ${formatShortDate(date)}`,
    body: `${report} Bring: ${packingText}. Open your ticket while you still have signal.`,
  };
  const lastHour = {
    id: `reminder-${id}-${slotId}-hour`,
    title: `Your trek starts at ${formatTime(startsAt)} on ${formatShortDate(date)}`,
    body: `${report} Have your ticket and IDs ready.${helpText}`,
  };
  return listReminderTimes(booking).map((createdAt, index) => ({
    ...createBookingNotification(id, { ...(index === 0 ? evening : lastHour), createdAt }),
    category: 'reminder',
  }));
}

export function getNextReminderTime(booking: Booking, now: number): number | null {
  return listReminderTimes(booking).find((time) => time > now) ?? null;
}
