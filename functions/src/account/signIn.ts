import { randomInt, randomUUID } from 'node:crypto';
import { MAX_CODE_LENGTH, MIN_CODE_LENGTH, type User } from '@/domain/account';
import { isEmail } from '@/domain/common/contact';
import { AppError } from '@/domain/common/errors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import { sendMessage } from '../alert';
import { computeHmac } from '../common/hashing';
import { logFailure } from '../common/logging';
import { ServiceError } from '../common/ServiceError';
import type { Database } from '../database/Database';
import type { UnitOfWork } from '../database/UnitOfWork';
import type { ServerContext } from '../runtime/context';
import type { Caller, Handler } from '../runtime/handler';
import { addToCounter, consumeRateLimit, RATE_LIMITS, type RateLimit } from '../runtime/rateLimit';
import type { SignInState } from './documents';
import { listCodeLimits, recordCodeUse, reserveCode } from './signInLimits';
import { findOrCreateUser, getContactId } from './users';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_DELAY_MS = 30 * SECOND_MS;
const REPLAY_WINDOW_MS = 2 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 5;
const MAX_REQUESTS_PER_HOUR = 5;
const MAX_KNOWN_DEVICE_COUNT = 10;

function hashSecret(context: ServerContext, ...parts: string[]): string {
  return computeHmac(context.getSetting('SIGN_IN_CODE_SECRET'), parts.join('|'));
}

/** A request without a `deviceId` is identified by its network address. */
async function identifyRequester(
  context: ServerContext,
  contact: string,
  deviceId: string | undefined,
  { ipAddress }: Caller,
) {
  const stateId = hashSecret(context, contact, deviceId ? `device:${deviceId}` : ipAddress);
  const account = await context.database.find('accounts', getContactId(contact));
  return {
    stateId,
    contact,
    ipAddress,
    hasAccount: account !== null,
    knownStateIds: account?.knownStateIds ?? [],
    isKnownDevice: account?.knownStateIds?.includes(stateId) ?? false,
  };
}

/** Reads a state without its expired entries. Attempts reset only once every code has expired. */
async function readSignInState(unit: UnitOfWork, id: string): Promise<SignInState> {
  const stored = await unit.find('signInCodes', id);
  const codes = stored?.codes.filter((code) => code.expiresAt > unit.now) ?? [];
  return {
    id,
    codes,
    codeLength: stored?.codeLength ?? MIN_CODE_LENGTH,
    attemptCount: stored && codes.length > 0 ? stored.attemptCount : 0,
    requestTimes: stored?.requestTimes.filter((time) => time > unit.now - HOUR_MS) ?? [],
    resendAt: stored?.resendAt ?? 0,
    replay: stored?.replay && stored.replay.expiresAt > unit.now ? stored.replay : null,
    expiresAt: unit.now + HOUR_MS,
  };
}

/** Returns how long the requester must wait after too many wrong codes, or 0. */
function getLockoutMs({ codes, attemptCount }: SignInState, now: number): number {
  return attemptCount >= MAX_ATTEMPT_COUNT ? Math.max(...codes.map((code) => code.expiresAt)) - now : 0;
}

function assertRequestAllowed(state: SignInState, now: number): void {
  const { requestTimes } = state;
  const lockoutMs = getLockoutMs(state, now);
  if (lockoutMs > 0) throw new AppError('rate_limited', { retryAfterMs: lockoutMs });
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
    if (!(error instanceof ServiceError)) throw error;
    logFailure('code_delivery_failed', error);
    throw new AppError('delivery_failed');
  }
}

/** An undelivered request counts only towards its address's total. Its code stays valid, because it may still arrive. */
function refundRequest(database: Database, stateId: string, limits: [RateLimit, string][]): Promise<void> {
  return database.runAtomic(async (unit) => {
    const state = await readSignInState(unit, stateId);
    unit.set('signInCodes', stateId, {
      ...state,
      resendAt: 0,
      requestTimes: state.requestTimes.slice(0, -1),
    });
    for (const [limit, key] of limits)
      if (limit !== RATE_LIMITS.codesPerAddress) addToCounter(unit, limit, key, -1);
  });
}

export const requestCode: Handler<'requestCode'> = async (context, { contact, deviceId }, caller) => {
  if (!isEmail(contact) && !context.sms) throw new AppError('sms_unavailable');
  const { database } = context;
  const requester = await identifyRequester(context, contact, deviceId, caller);
  const limits = listCodeLimits(context, requester);
  const digits = String(randomInt(10 ** MAX_CODE_LENGTH)).padStart(MAX_CODE_LENGTH, '0');
  const hashCode = (codeLength: number) => hashSecret(context, contact, digits.slice(0, codeLength));

  const { codes, codeLength, resendAt } = await database.runAtomic(async (unit) => {
    const state = await readSignInState(unit, requester.stateId);
    if (unit.now < state.resendAt) return state;
    assertRequestAllowed(state, unit.now);
    const [length] = await Promise.all([
      reserveCode(unit, contact),
      ...limits.map(([limit, key]) => consumeRateLimit(database, unit, limit, key)),
    ]);
    const nextState = {
      ...state,
      codes: [...state.codes, { hash: hashCode(length), expiresAt: unit.now + CODE_LIFETIME_MS }].slice(
        -MAX_REQUESTS_PER_HOUR,
      ),
      codeLength: length,
      requestTimes: [...state.requestTimes, unit.now],
      resendAt: unit.now + RESEND_DELAY_MS,
    };
    unit.set('signInCodes', state.id, nextState);
    return nextState;
  });

  // Decided from the stored state, because a commit whose reply was lost makes the work above run again.
  if (codes.at(-1)?.hash !== hashCode(codeLength)) return { resendAt, codeLength };
  try {
    await deliverCode(context, contact, digits.slice(0, codeLength));
  } catch (error) {
    await refundRequest(database, requester.stateId, limits);
    throw error;
  }
  return { resendAt, codeLength };
};

export const verifyCode: Handler<'verifyCode'> = async (
  context,
  { contact, code, deviceId, requestId = randomUUID() },
  caller,
) => {
  const { database } = context;
  const { stateId, isKnownDevice, knownStateIds } = await identifyRequester(
    context,
    contact,
    deviceId,
    caller,
  );
  const codeHash = hashSecret(context, contact, code);
  const replayHash = hashSecret(context, contact, code, requestId);

  // A wrong code is returned, not thrown, because its attempt must be committed.
  const { user, retryAfterMs = 0 } = await database.runAtomic<{ user?: User; retryAfterMs?: number }>(
    async (unit) => {
      const state = await readSignInState(unit, stateId);
      if (!isKnownDevice)
        await consumeRateLimit(database, unit, RATE_LIMITS.verificationsPerAddress, caller.ipAddress);
      if (state.replay?.hash === replayHash) return { user: await findOrCreateUser(unit, contact) };
      if (state.codes.length === 0 || state.attemptCount >= MAX_ATTEMPT_COUNT)
        return { retryAfterMs: getLockoutMs(state, unit.now) };
      if (!state.codes.some(({ hash }) => hash === codeHash)) {
        const nextState = { ...state, attemptCount: state.attemptCount + 1 };
        unit.set('signInCodes', stateId, nextState);
        return { retryAfterMs: getLockoutMs(nextState, unit.now) };
      }

      const replay = { hash: replayHash, expiresAt: unit.now + REPLAY_WINDOW_MS };
      unit.set('signInCodes', stateId, {
        ...state,
        codes: [],
        attemptCount: 0,
        requestTimes: [],
        resendAt: 0,
        replay,
      });
      recordCodeUse(unit, contact);
      const signedInUser = await findOrCreateUser(unit, contact);
      if (deviceId && !isKnownDevice)
        unit.merge('accounts', getContactId(contact), {
          knownStateIds: [...knownStateIds, stateId].slice(-MAX_KNOWN_DEVICE_COUNT),
        });
      return { user: signedInUser };
    },
  );

  if (!user) throw new AppError('code_rejected', { retryAfterMs });
  return { user, token: await context.auth.createCustomToken(user.id, { role: user.role }) };
};
