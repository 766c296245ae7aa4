import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '@/domain/common/errors';
import { DAY_MS, getStartOfDay, HOUR_MS } from '@/domain/common/time';
import { computeSha256 } from '../common/hashing';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';

export interface RateLimit {
  name: string;
  maxCount: number;
  /** Must divide one day. Windows are aligned to midnight IST. */
  windowMs: number;
}

export const RATE_LIMITS = {
  codesPerAddress: { name: 'codes', maxCount: 600, windowMs: HOUR_MS },
  codesPerAddressAndMailbox: { name: 'mailboxCodes', maxCount: 10, windowMs: HOUR_MS },
  verificationsPerAddress: { name: 'verifications', maxCount: 1500, windowMs: HOUR_MS },
  errorReportsPerAddress: { name: 'errorReports', maxCount: 60, windowMs: HOUR_MS },
  holds: { name: 'holds', maxCount: 60, windowMs: HOUR_MS },
  orders: { name: 'orders', maxCount: 60, windowMs: HOUR_MS },
  paymentChecks: { name: 'paymentChecks', maxCount: 1500, windowMs: HOUR_MS },
  invitationReads: { name: 'invitationReads', maxCount: 30, windowMs: HOUR_MS },
  invitationReadsPerAddress: { name: 'addressInvitationReads', maxCount: 600, windowMs: HOUR_MS },
  sightingReports: { name: 'sightingReports', maxCount: 20, windowMs: HOUR_MS },
  lateMarks: { name: 'lateMarks', maxCount: 2000, windowMs: DAY_MS },
  waitlistJoins: { name: 'waitlistJoins', maxCount: 30, windowMs: DAY_MS },
  healthUpdates: { name: 'healthUpdates', maxCount: 60, windowMs: DAY_MS },
  bookingEdits: { name: 'bookingEdits', maxCount: 100, windowMs: DAY_MS },
  testAlerts: { name: 'testAlerts', maxCount: 20, windowMs: HOUR_MS },
  sosEvents: { name: 'sosEvents', maxCount: 30, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

export function getCounterWindow(limit: Pick<RateLimit, 'name' | 'windowMs'>, key: string, now: number) {
  const expiresAt = now - ((now - getStartOfDay(now)) % limit.windowMs) + limit.windowMs;
  return { id: computeSha256(`${limit.name}|${key}|${expiresAt}`), expiresAt };
}

/** Adds `amount`, which is negative for a refund, to the counter without checking its limit. */
export function addToCounter(
  unit: UnitOfWork,
  limit: Pick<RateLimit, 'name' | 'windowMs'>,
  key: string,
  amount: number,
): void {
  const window = getCounterWindow(limit, key, unit.now);
  unit.merge('rateLimits', window.id, { ...window, count: FieldValue.increment(amount) });
}

/**
 * Counts `amount` uses by `key` in the commit of `unit`, or throws `rate_limited`. The counter is read
 * outside `unit`, so callers who share a key do not conflict; concurrent uses can overshoot slightly.
 */
export async function consumeRateLimit(
  database: Database,
  unit: UnitOfWork,
  limit: RateLimit,
  key: string,
  amount = 1,
) {
  const { id, expiresAt } = getCounterWindow(limit, key, unit.now);
  const counter = await database.find('rateLimits', id);
  if ((counter?.count ?? 0) + amount > limit.maxCount) {
    throw new AppError('rate_limited', { reason: limit.name, retryAfterMs: expiresAt - unit.now });
  }
  addToCounter(unit, limit, key, amount);
}
