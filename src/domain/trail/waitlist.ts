import { DAY_MS, getStartOfDay, HOUR_MS } from '@/domain/common/time';
import { createParser } from '@/lib/parser';
import { balanceSlots } from './quotas';
import { getRemainingCount, type Slot } from './slot';

export const MAX_WAITLISTS_PER_ACCOUNT = 3;
const MAX_WAITLIST_LENGTH = 200;
const OFFER_DURATION_MS = 2 * HOUR_MS;
const OFFER_CUTOFF_MS = HOUR_MS;
const DAYTIME_MS = { from: 7 * HOUR_MS, until: 21 * HOUR_MS };

export const WAITLIST_REFUSALS = {
  account_limit: `You can wait for ${MAX_WAITLISTS_PER_ACCOUNT} slots at a time. Leave one in Trips first.`,
  already_waiting: 'You are already waiting for this slot.',
  list_full: 'The waiting list for this slot is full.',
  too_late: 'The waiting list closes an hour before the slot.',
  too_large: 'This slot is too small for your group.',
};
export type WaitlistRefusal = keyof typeof WAITLIST_REFUSALS;

/** A party in a slot's list. Slots are public, so only its `WaitlistEntry` says whose it is. */
export interface WaitingParty {
  id: string;
  count: number;
  offerExpiresAt: number | null;
}

/** `slotId`, `startsAt` and `offerExpiresAt` are what the user was last told. The slot has the current state. */
export interface WaitlistEntry extends WaitingParty {
  userId: string;
  mailboxId: string;
  contact: string;
  slotId: string;
  startsAt: number;
}

export const parseWaitlistEntry = createParser<WaitlistEntry>({
  id: 'string',
  slotId: 'string',
  startsAt: 'number',
  count: 'number',
  offerExpiresAt: 'nullable',
});

export function getOfferCutoff({ startsAt }: Pick<Slot, 'startsAt'>): number {
  return startsAt - OFFER_CUTOFF_MS;
}

/** An offer lasts two hours of daytime, and never into the last hour before the slot. */
export function getOfferExpiry(slot: Slot, now: number): number {
  const midnight = getStartOfDay(now);
  const nightMs = DAY_MS - DAYTIME_MS.until + DAYTIME_MS.from;
  const countedFrom = Math.min(Math.max(now, midnight + DAYTIME_MS.from), midnight + DAYTIME_MS.until);
  const spansNight = countedFrom + OFFER_DURATION_MS > midnight + DAYTIME_MS.until;
  return Math.min(countedFrom + OFFER_DURATION_MS + (spansNight ? nightMs : 0), getOfferCutoff(slot));
}

export function findWaitlistRefusal(slot: Slot, count: number, now: number): WaitlistRefusal | null {
  if (now >= getOfferCutoff(slot)) return 'too_late';
  if (count > slot.quota) return 'too_large';
  return slot.waitlist.length >= MAX_WAITLIST_LENGTH ? 'list_full' : null;
}

/** Removes a party from the list, and frees any capacity that was kept for it. */
export function removeWaitingParty(slot: Slot, partyId: string): Slot {
  const party = slot.waitlist.find(({ id }) => id === partyId);
  const keptCount = party?.offerExpiresAt ? party.count : 0;
  return { ...slot, held: slot.held - keptCount, waitlist: slot.waitlist.filter((other) => other !== party) };
}

function removeEndedParties(slot: Slot, now: number): Slot {
  const hasEnded = ({ offerExpiresAt }: WaitingParty) =>
    slot.status === 'closed' ||
    now >= (offerExpiresAt ?? getOfferCutoff(slot)) ||
    (slot.quota === 0 && offerExpiresAt === null);
  return slot.waitlist.filter(hasEnded).reduce((current, { id }) => removeWaitingParty(current, id), slot);
}

function makeOffers(slot: Slot, now: number): Slot {
  let offeredCount = 0;
  const waitlist = slot.waitlist.map((party) => {
    if (party.offerExpiresAt !== null || offeredCount + party.count > getRemainingCount(slot)) return party;
    offeredCount += party.count;
    return { ...party, offerExpiresAt: getOfferExpiry(slot, now) };
  });
  const dueTimes = waitlist.map(({ offerExpiresAt }) => offerExpiresAt ?? getOfferCutoff(slot));
  return {
    ...slot,
    waitlist,
    held: slot.held + offeredCount,
    waitlistDueAt: dueTimes.length > 0 ? Math.min(...dueTimes) : null,
  };
}

/** Brings one date's slots to rest: ended parties leave, and free capacity goes to the earliest that fit. */
export function settleSlots(slots: readonly Slot[], now: number): Slot[] {
  return balanceSlots(slots.map((slot) => removeEndedParties(slot, now))).map((slot) =>
    makeOffers(slot, now),
  );
}
