import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyCapacityChange, listCapacityChanges } from '@/domain/booking/capacity';
import { findNearestSlots } from '@/domain/trail/slot';
import {
  createBooking,
  FUTURE_SLOT,
  NOW,
  OTHER_SLOT,
  PROPERTY_OPTIONS,
  TODAY_SLOT,
} from '../support/builders';

test('a hold is accepted exactly when it fits the quota', () => {
  const property = fc.property(
    fc.nat(25),
    fc.nat(25),
    fc.integer({ min: 1, max: 10 }),
    (booked, held, heldDelta) => {
      const change = {
        slotId: FUTURE_SLOT.id,
        heldDelta,
        bookedDelta: 0,
        holdExpiresAt: NOW,
        isAllowedWhenClosed: false,
      };
      const applyChange = () => applyCapacityChange({ ...FUTURE_SLOT, booked, held }, change, NOW);
      if (booked + held + heldDelta <= 50) expect(applyChange().held).toBe(held + heldDelta);
      else expect(applyChange).toThrow('insufficient_capacity');
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('confirmation moves the count from held to booked', () => {
  const pending = createBooking({ status: 'pending_payment', confirmedAt: null });
  expect(listCapacityChanges(pending, createBooking())).toMatchObject([{ heldDelta: -2, bookedDelta: 2 }]);
});

test('admitting a cancelled ticket changes no counter', () => {
  const cancelled = createBooking({ status: 'cancelled', cancelledAt: NOW });
  expect(listCapacityChanges(cancelled, { ...cancelled, status: 'entered' })).toEqual([]);
});

test('nearest slots exclude those that are too small for the party', () => {
  const slots = [OTHER_SLOT, { ...FUTURE_SLOT, booked: 48 }, TODAY_SLOT];
  expect(findNearestSlots(slots, FUTURE_SLOT.startsAt, 3, NOW)).toEqual([TODAY_SLOT, OTHER_SLOT]);
});
