import { DAY_MS, getEndOfDay } from './time';

export const FILE_RETENTION_DAYS = 30;
const HEALTH_RETENTION_DAYS = 365;

/** Returns when ID files and pings expire for a trek that starts at `startsAt`. */
export function getFileExpiry(startsAt: number): number {
  return getEndOfDay(startsAt) + FILE_RETENTION_DAYS * DAY_MS;
}

export function getHealthExpiry(startsAt: number): number {
  return getEndOfDay(startsAt) + HEALTH_RETENTION_DAYS * DAY_MS;
}

export const MESSAGE_RETENTION_DAYS = 90;

/** Longer than any bank takes to report a payment. */
export const UNPAID_RETENTION_DAYS = 7;
