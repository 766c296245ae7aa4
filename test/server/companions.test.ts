import { describe, expect } from 'vitest';
import { formatInvitationCode } from '@/domain/booking/companions';
import { getEndOfDay } from '@/domain/common/time';
import { NEGATIVE_ANSWERS } from '../../dev/sample/party';
import {
  createRemoval,
  createReplacement,
  FAMILY,
  FUTURE_SLOT,
  NOW,
  OTHER_SLOT,
  RELATIVE,
  TODAY_SLOT,
} from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const FRIEND_ID = 'passenger-2';

async function inviteFriend(server, slot = FUTURE_SLOT) {
  const booking = await server.trekker.bookSlot(slot.id, FAMILY);
  return {
    booking,
    bookingId: booking.id,
    friend: await server.createUser(),
    code: await server.trekker.invitePassenger(booking.id, FRIEND_ID),
  };
}

async function joinFriend(server, answers = {}, slot = FUTURE_SLOT) {
  const invitation = await inviteFriend(server, slot);
  const getTrip = () =>
    server.getDocument('companionTrips', `${invitation.bookingId}.${invitation.friend.userId}`);
  return { ...invitation, getTrip, trip: await invitation.friend.acceptInvitation(invitation.code, answers) };
}

function updateAnswers(actor, bookingId, passengerId, answers, baseRevision = 1) {
  return actor.call('updateHealthAnswers', {
    bookingId,
    passengerId,
    baseRevision,
    answers: { ...NEGATIVE_ANSWERS, ...answers },
    rescuerNote: '',
  });
}

describe('an invitation', () => {
  test('says whose place it is, for a code as people type or paste it', async ({ server }) => {
    const { friend, code } = await inviteFriend(server);
    for (const text of [
      ` ${formatInvitationCode(code).toLowerCase()}`,
      `Join us: sholapass://join/${code} thanks`,
    ]) {
      expect((await friend.call('readInvitation', { code: text })).passengerName).toBe('Fathima Beevi');
    }
  });

  test.for([
    [
      'someone else has used it',
      async (server, { code }) => (await server.createUser()).acceptInvitation(code),
    ],
    [
      'it is withdrawn',
      (server, { bookingId }) =>
        server.trekker.call('withdrawInvitation', { bookingId, passengerId: FRIEND_ID }),
    ],
    [
      'its passenger is removed',
      (server, { bookingId }) => server.trekker.call('removePassengers', createRemoval(bookingId, FRIEND_ID)),
    ],
    [
      'the booking is cancelled',
      (server, { bookingId }) => server.trekker.call('cancelBooking', { bookingId, expectedRefund: 0 }),
    ],
    ['the trek is over', (server) => (server.now = getEndOfDay(FUTURE_SLOT.startsAt))],
  ])('stops working once %s', async ([, endInvitation], { server }) => {
    const invitation = await inviteFriend(server);
    await endInvitation(server, invitation);
    await expectRejection(invitation.friend.acceptInvitation(invitation.code), 'invitation_refused', {
      reason: 'invalid',
    });
  });

  test('adds one revision when its acceptance is repeated', async ({ server }) => {
    const { friend, code, trip } = await joinFriend(server);
    expect((await friend.acceptInvitation(code)).declarationIds).toEqual(trip.declarationIds);
  });

  test('cannot be accepted by the organiser', async ({ server }) => {
    await expectRejection(
      server.trekker.acceptInvitation((await inviteFriend(server)).code),
      'invitation_refused',
      { reason: 'already_member' },
    );
  });

  test('cannot be made for a minor', async ({ server }) => {
    await expectRejection(
      server.trekker.invitePassenger((await inviteFriend(server)).bookingId, 'passenger-1'),
      'invitation_refused',
    );
  });

  test('allows 30 guesses an hour', async ({ server }) => {
    const guessCode = () => server.trekker.call('readInvitation', { code: 'AAAAAAAAAA' });
    for (let index = 0; index < 30; index++) await expectRejection(guessCode(), 'invitation_refused');
    await expectRejection(guessCode(), 'rate_limited');
  });
});

describe("a companion's copy", () => {
  test('has the ticket and the names', async ({ server }) => {
    const { booking, getTrip } = await joinFriend(server);
    expect(await getTrip()).toMatchObject({
      qrPayload: booking.qrPayload,
      passengers: FAMILY.map(({ name }) => ({ name })),
    });
  });

  test("lacks the others' IDs, contacts and invitations, and the payment", async ({ server }) => {
    const { booking, getTrip } = await joinFriend(server);
    const otherCode = await server.trekker.invitePassenger(booking.id, 'passenger-3');
    const json = JSON.stringify(await getTrip());
    const secrets = [
      FAMILY[0].idNumber,
      booking.paymentRef,
      `:${booking.amount},`,
      booking.leadContact,
      booking.emergencyContact.phone,
      otherCode,
    ];
    expect(secrets.filter((secret) => json.includes(secret))).toEqual([]);
  });

  test('follows a reschedule', async ({ server }) => {
    const { bookingId, getTrip } = await joinFriend(server);
    await server.trekker.call('rescheduleBooking', { bookingId, slotId: OTHER_SLOT.id, expectedAmount: 0 });
    expect((await getTrip()).qrPayload).toContain(OTHER_SLOT.id);
  });

  test.for([
    ['removePassengers', createRemoval],
    ['replacePassenger', createReplacement],
  ])('loses its ticket after %s, with a message', async ([name, createInput], { server }) => {
    const { bookingId, friend, getTrip } = await joinFriend(server);
    await server.trekker.call(name, createInput(bookingId, FRIEND_ID));
    await server.drainTasks();
    expect(await getTrip()).toMatchObject({ isDiscarded: true, qrPayload: '', passengers: [] });
    expect(server.listSubjects(friend.contact)).toContain('You are no longer on a booking');
  });

  test('is deleted with the account', async ({ server }) => {
    const { friend, getTrip } = await joinFriend(server);
    await friend.call('deleteAccount', {});
    await server.drainTasks();
    expect(await getTrip()).toBeNull();
  });
});

describe("a companion's declaration", () => {
  test('is owned by their account', async ({ server }) => {
    const { friend } = await joinFriend(server, { asthma: true });
    expect(
      (await server.listDocuments('declarations')).filter(({ answers }) => answers.asthma),
    ).toMatchObject([
      { userId: friend.userId, revision: 2, isSelfDeclared: true, signer: { passengerId: FRIEND_ID } },
    ]);
  });

  test('with a blocking answer tells the organiser only that they are not cleared', async ({ server }) => {
    await joinFriend(server, { pregnancy: true });
    expect((await server.listDocuments('alerts')).map(({ title }) => title)).toContain(
      'Not cleared: Fathima Beevi',
    );
  });

  test('can be changed by them', async ({ server }) => {
    const { bookingId, friend } = await joinFriend(server, { pregnancy: true });
    expect((await updateAnswers(friend, bookingId, FRIEND_ID, {}, 2)).booking).toMatchObject({
      notClearedPassengerIds: [],
      payments: [],
    });
  });

  test('cannot be changed by the organiser', async ({ server }) => {
    const { bookingId } = await joinFriend(server, { pregnancy: true });
    await expectRejection(updateAnswers(server.trekker, bookingId, FRIEND_ID, {}, 2), 'declarations_locked', {
      reason: 'self_declared',
    });
  });

  test('with a blocking answer cannot be replaced through a new invitation', async ({ server }) => {
    const { bookingId, friend } = await joinFriend(server, { pregnancy: true });
    await friend.call('leaveTrip', { bookingId });
    await expectRejection(server.trekker.invitePassenger(bookingId, FRIEND_ID), 'invitation_refused');
  });
});

describe('a companion', () => {
  const POSITION = { lat: 10.09, lon: 77.2, accuracyM: 5, at: NOW };

  test('is told of a closure', async ({ server }) => {
    const { friend } = await joinFriend(server);
    await server.closeDates(FUTURE_SLOT.date);
    await server.drainTasks();
    expect(server.listSubjects(friend.contact)).toContainEqual(expect.stringContaining('Trail closed'));
  });

  test('raises an SOS in their own name', async ({ server }) => {
    const { bookingId, friend } = await joinFriend(server, {}, TODAY_SLOT);
    const { sosEvent } = await friend.call('raiseSos', {
      sosId: 'sos-1',
      bookingId,
      requestedAt: NOW,
      position: POSITION,
    });
    expect(sosEvent).toMatchObject({ leadName: 'Fathima Beevi', leadContact: friend.contact });
  });

  test('shares positions in their own name', async ({ server }) => {
    const { booking, bookingId, friend } = await joinFriend(server, {}, TODAY_SLOT);
    await server.markAtGate('entry', booking);
    await friend.call('recordPings', { bookingId, positions: [POSITION] });
    expect(await server.listDocuments('pings')).toMatchObject([{ name: 'Fathima Beevi' }]);
  });
});

describe('a child whose responsible adult is not cleared', () => {
  async function nameAdult(server, adult) {
    const { id: bookingId } = await server.trekker.bookSlot(FUTURE_SLOT.id, FAMILY);
    await updateAnswers(server.trekker, bookingId, 'passenger-0', { pregnancy: true });
    return server.trekker.call('setResponsibleAdults', {
      bookingId,
      responsibleAdults: { 'passenger-1': adult },
    });
  }

  test('is cleared once another adult is named', async ({ server }) => {
    expect((await nameAdult(server, RELATIVE)).booking.notClearedPassengerIds).toEqual(['passenger-0']);
  });

  test.for([
    [{ hasParentalConsent: false }, 'consent_missing'],
    [{ parent: null }, 'parent_missing'],
  ])('is not given an adult with %j', async ([changes, reason], { server }) => {
    await expectRejection(nameAdult(server, { ...RELATIVE, ...changes }), 'declarations_invalid', { reason });
  });
});

test('answers that were edited from an older revision are refused', async ({ server }) => {
  const { id } = await server.trekker.bookSlot(FUTURE_SLOT.id);
  await updateAnswers(server.trekker, id, 'passenger-0', { pregnancy: true });
  await expectRejection(
    updateAnswers(server.trekker, id, 'passenger-0', { asthma: true }),
    'answers_changed',
  );
});
