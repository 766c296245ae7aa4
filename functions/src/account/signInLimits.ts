import { MAX_CODE_LENGTH, MIN_CODE_LENGTH } from '@/domain/account';
import { isEmail } from '@/domain/common/contact';
import { DAY_MS } from '@/domain/common/time';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import { addToCounter, getCounterWindow, RATE_LIMITS, type RateLimit } from '../runtime/rateLimit';
import { getMailboxId } from './users';

const UNUSED_CODES = { name: 'unusedCodes', windowMs: DAY_MS };

/**
 * A limit per contact would let a stranger lock its owner out, so codes grow instead: 6 digits for the
 * first 10 unused codes of a day, then 2 more digits for each tenfold. At 5 guesses a code, the chance
 * of guessing any of a day's codes stays below 1 in 18,000.
 */
export function getCodeLength(unusedCount: number): number {
  return Math.min(MIN_CODE_LENGTH + 2 * Math.floor(Math.log10(Math.max(1, unusedCount))), MAX_CODE_LENGTH);
}

/** Counts a new code for `contact`, and returns its length. The count is exact, because `unit` reads it. */
export async function reserveCode(unit: UnitOfWork, contact: string): Promise<number> {
  const counter = await unit.find('rateLimits', getCounterWindow(UNUSED_CODES, contact, unit.now).id);
  addToCounter(unit, UNUSED_CODES, contact, 1);
  return getCodeLength(counter?.count ?? 0);
}

export function recordCodeUse(unit: UnitOfWork, contact: string): void {
  addToCounter(unit, UNUSED_CODES, contact, -1);
}

interface CodeRequester {
  contact: string;
  ipAddress: string;
  hasAccount: boolean;
  /** The device has signed in to this account before, so others on its network cannot use up its limits. */
  isKnownDevice: boolean;
}

/** Returns each limit that a code counts towards, with its key. */
export function listCodeLimits(
  context: ServerContext,
  { contact, ipAddress, hasAccount, isKnownDevice }: CodeRequester,
) {
  const limits: [RateLimit, string][] = isKnownDevice
    ? []
    : [
        [RATE_LIMITS.codesPerAddress, ipAddress],
        [RATE_LIMITS.codesPerAddressAndMailbox, `${ipAddress}|${getMailboxId(contact)}`],
      ];
  if (isEmail(contact)) return limits;

  const createSmsLimit = (share: number) => ({
    name: 'sms',
    maxCount: Math.ceil(share * context.getSetting('SMS_DAILY_LIMIT')),
    windowMs: DAY_MS,
  });
  limits.push([createSmsLimit(1), 'all']);
  if (!hasAccount) limits.push([createSmsLimit(0.5), 'newNumbers']);
  if (!isKnownDevice) limits.push([createSmsLimit(0.1), `${ipAddress}|${hasAccount}`]);
  return limits;
}
