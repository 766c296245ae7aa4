import { randomInt } from 'node:crypto';
import { isEmail } from '@/domain/common/contact';
import { AppError } from '@/domain/common/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { sendMessage } from '../alert';
import { computeHmac } from '../common/hashing';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Handler } from '../runtime/handler';
import { consumeRateLimit, RATE_LIMITS } from '../runtime/rateLimit';
import type { SignInState } from './documents';
import { findOrCreateUser, getContactId } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const REPLAY_WINDOW_MS = 2 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_REQUESTS_PER_HOUR = 5;

function hashSecret(context: ServerContext, ...parts: string[]): string {
  return computeHmac(context.getSetting('SIGN_IN_CODE_SECRET'), parts.join('|'));
}

/** Reads the contact's state without expired entries. Attempts reset only once every code has expired. */
async function readSignInState(unit: UnitOfWork, contact: string): Promise<SignInState> {
  const id = getContactId(contact);
  const stored = await unit.find('signInCodes', id);
  const codes = stored?.codes.filter((code) => code.expiresAt > unit.now) ?? [];
  return {
    id,
    codes,
    attemptCount: stored && codes.length > 0 ? stored.attemptCount : 0,
    requestTimes: stored?.requestTimes.filter((time) => time > unit.now - HOUR_MS) ?? [],
    resendAt: stored?.resendAt ?? 0,
    replay: stored?.replay && stored.replay.expiresAt > unit.now ? stored.replay : null,
    expiresAt: unit.now + HOUR_MS,
  };
}

function assertRequestAllowed({ codes, attemptCount, requestTimes }: SignInState, now: number): void {
  if (attemptCount >= MAX_ATTEMPT_COUNT) {
    throw new AppError('rate_limited', {
      retryAfterMs: Math.max(...codes.map((code) => code.expiresAt)) - now,
    });
  }
  if (requestTimes.length >= MAX_REQUESTS_PER_HOUR) {
    throw new AppError('rate_limited', { retryAfterMs: Math.min(...requestTimes) + HOUR_MS - now });
  }
}

// Sent directly, because the outbox would store the code in plain text.
async function deliverCode(context: ServerContext, contact: string, code: string): Promise<void> {
  try {
    await sendMessage(context, contact, {
      subject: 'Your Shola Pass code',
      paragraphs: [
        `Your code is ${code}.`,
        'It lasts 10 minutes. If you did not ask for it, ignore this message.',
      ],
      sms: { template: 'signInCode', values: { code } },
    });
  } catch (error) {
    // Lets an immediate retry send again. The code stays valid, because it may still arrive.
    await context.database.runAtomic((unit) =>
      unit.merge('signInCodes', getContactId(contact), { resendAt: 0 }),
    );
    if (!(error instanceof ServiceError)) throw error;
    logFailure('code_delivery_failed', error);
    throw new AppError('delivery_failed');
  }
}

export const requestCode: Handler<'requestCode'> = async (context, { contact }, caller) => {
  if (!isEmail(contact) && !context.sms) throw new AppError('sms_unavailable');
  const { database } = context;
  const code = String(randomInt(1_000_000)).padStart(6, '0');

  const { resendAt, isIssued } = await database.runAtomic(async (unit) => {
    const state = await readSignInState(unit, contact);
    if (unit.now < state.resendAt) return { resendAt: state.resendAt, isIssued: false };

    assertRequestAllowed(state, unit.now);
    await consumeRateLimit(database, unit, RATE_LIMITS.codesPerAddress, caller.ipAddress);
    if (!isEmail(contact)) {
      const dailyLimit = { name: 'sms', maxCount: context.getSetting('SMS_DAILY_LIMIT'), windowMs: DAY_MS };
      await consumeRateLimit(database, unit, dailyLimit, 'all');
    }
    unit.set('signInCodes', state.id, {
      ...state,
      codes: [
        ...state.codes,
        { hash: hashSecret(context, contact, code), expiresAt: unit.now + CODE_LIFETIME_MS },
      ],
      requestTimes: [...state.requestTimes, unit.now],
      resendAt: unit.now + RESEND_DELAY_MS,
    });
    return { resendAt: unit.now + RESEND_DELAY_MS, isIssued: true };
  });

  if (isIssued) await deliverCode(context, contact, code);
  return { resendAt };
};

export const verifyCode: Handler<'verifyCode'> = async (context, { contact, code, requestId }, caller) => {
  const { database } = context;
  const codeHash = hashSecret(context, contact, code);
  const replayHash = requestId && hashSecret(context, contact, code, requestId);

  const user = await database.runAtomic(async (unit) => {
    const [state] = await Promise.all([
      readSignInState(unit, contact),
      consumeRateLimit(database, unit, RATE_LIMITS.verificationsPerAddress, caller.ipAddress),
    ]);
    if (replayHash && state.replay?.hash === replayHash) return findOrCreateUser(unit, contact);
    if (state.codes.length === 0 || state.attemptCount >= MAX_ATTEMPT_COUNT) return null;

    if (!state.codes.some(({ hash }) => hash === codeHash)) {
      unit.set('signInCodes', state.id, { ...state, attemptCount: state.attemptCount + 1 });
      return null;
    }
    const replay = replayHash ? { hash: replayHash, expiresAt: unit.now + REPLAY_WINDOW_MS } : null;
    unit.set('signInCodes', state.id, {
      ...state,
      codes: [],
      attemptCount: 0,
      requestTimes: [],
      resendAt: 0,
      replay,
    });
    return findOrCreateUser(unit, contact);
  });

  if (!user) throw new AppError('code_rejected');
  return { user, token: await context.auth.createCustomToken(user.id, { role: user.role }) };
};
