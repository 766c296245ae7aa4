import { type AppNotification, createBookingNotification } from '@/domain/alert';
import { addDays, formatShortDate, formatTime, HOUR_MS, toEpochMs } from '@/domain/common/time';
import type { Booking } from './booking';

/**
 * Returns a confirmed booking's reminders in order. `createdAt` is the time each one is due. They name the
 * date and the clock time, because Android can show one an hour late and Alerts keeps it.
 */
export function listReminders(booking: Booking): AppNotification[] {
  if (booking.status !== 'confirmed') return [];
  const idPrefix = `reminder-${booking.id}-${booking.slotId}`;
  const startTime = formatTime(booking.startsAt);
  return [
    {
      id: `${idPrefix}-evening`,
      title: `Your trek is on ${formatShortDate(booking.date)}`,
      body: `It starts at ${startTime}. Pack everyone's ID, and open your ticket while you still have signal.`,
      createdAt: toEpochMs(addDays(booking.date, -1), '18:00'),
    },
    {
      id: `${idPrefix}-hour`,
      title: `Your trek starts at ${startTime} on ${formatShortDate(booking.date)}`,
      body: `Be at the gate by ${startTime} with your ticket and IDs.`,
      createdAt: booking.startsAt - HOUR_MS,
    },
  ].map((fields) => ({ ...createBookingNotification(booking.id, fields), category: 'reminder' }));
}

export function getNextReminderTime(booking: Booking, now: number): number | null {
  return listReminders(booking).find((reminder) => reminder.createdAt > now)?.createdAt ?? null;
}
