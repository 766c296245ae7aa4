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
  verificationsPerAddress: { name: 'verifications', maxCount: 1500, windowMs: HOUR_MS },
  errorReportsPerAddress: { name: 'errorReports', maxCount: 60, windowMs: HOUR_MS },
  holds: { name: 'holds', maxCount: 60, windowMs: HOUR_MS },
  orders: { name: 'orders', maxCount: 60, windowMs: HOUR_MS },
  paymentChecks: { name: 'paymentChecks', maxCount: 1500, windowMs: HOUR_MS },
  uploads: { name: 'uploads', maxCount: 100, windowMs: DAY_MS },
  healthUpdates: { name: 'healthUpdates', maxCount: 60, windowMs: DAY_MS },
  bookingEdits: { name: 'bookingEdits', maxCount: 100, windowMs: DAY_MS },
  testAlerts: { name: 'testAlerts', maxCount: 20, windowMs: HOUR_MS },
  sosEvents: { name: 'sosEvents', maxCount: 30, windowMs: HOUR_MS },
} satisfies Record<string, RateLimit>;

/**
 * Counts one use by `key` in the commit of `unit`, or throws `rate_limited`. The counter is read
 * outside `unit`, so callers who share a key do not conflict; concurrent uses can overshoot slightly.
 */
export async function consumeRateLimit(database: Database, unit: UnitOfWork, limit: RateLimit, key: string) {
  const expiresAt = unit.now - ((unit.now - getStartOfDay(unit.now)) % limit.windowMs) + limit.windowMs;
  const id = computeSha256(`${limit.name}|${key}|${expiresAt}`);
  const counter = await database.find('rateLimits', id);
  if ((counter?.count ?? 0) >= limit.maxCount) {
    throw new AppError('rate_limited', { reason: limit.name, retryAfterMs: expiresAt - unit.now });
  }
  unit.merge('rateLimits', id, { id, expiresAt, count: FieldValue.increment(1) });
}
