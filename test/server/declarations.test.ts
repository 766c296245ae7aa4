import { describe, expect } from 'vitest';
import { listRevisions } from '@/domain/declaration/declaration';
import { createOrderInput, createPassenger, NEGATIVE_ANSWERS } from '../../dev/sample/party';
import { INITIAL_FORM } from '../../functions/src/declaration/initialForm';
import { FUTURE_SLOT } from '../support/builders';
import { expectRejection, test } from '../support/serverFixture';

const slotId = FUTURE_SLOT.id;

async function orderForFamily(server, alterInput = (_input) => {}) {
  const { id } = await server.trekker.createHold(slotId, 2);
  const input = createOrderInput(id, [createPassenger(0), createPassenger(1, { age: 12 })]);
  alterInput(input);
  return server.trekker.call('createOrder', input).then(({ order }) => order);
}

function publishNewWaiver(server, waiverText = 'A new waiver.') {
  return server.admin.call('publishForm', { baseVersion: 1, content: { ...INITIAL_FORM, waiverText } });
}

async function updateAnswers(server, booking, answers, rescuerNote = '') {
  const input = {
    bookingId: booking.id,
    passengerId: 'passenger-0',
    answers: { ...NEGATIVE_ANSWERS, ...answers },
    rescuerNote,
  };
  const baseRevision = listRevisions(await server.listDocuments('declarations'), input.passengerId).length;
  return (await server.trekker.call('updateHealthAnswers', { ...input, baseRevision })).booking;
}

describe('createOrder refuses', () => {
  test.for([
    ['a missing answer', 'unanswered', (input) => delete input.declarations.statements[0].answers.asthma],
    ['a missing statement', 'unanswered', (input) => input.declarations.statements.pop()],
    [
      'an unknown question',
      'unknown_question',
      (input) => (input.declarations.statements[0].answers.other = false),
    ],
    ['a blocking answer', 'blocked', (input) => (input.declarations.statements[0].answers.pregnancy = true)],
    ['a swapped passenger', 'unanswered', (input) => (input.passengers[0].name = 'Someone Else')],
    ['a minor as signer', 'signer_invalid', (input) => (input.declarations.signerId = 'passenger-1')],
    ['a signer outside the party', 'signer_invalid', (input) => (input.declarations.signerId = 'unknown')],
    ['an unaccepted waiver', 'waiver_not_accepted', (input) => (input.declarations.waiverAccepted = false)],
    [
      'a minor without a responsible adult',
      'responsible_adult_missing',
      (input) => (input.declarations.statements[1].responsibleAdult = null),
    ],
    [
      'a teacher without the contact of a parent',
      'parent_missing',
      (input) => (input.declarations.statements[1].responsibleAdult.relationship = 'teacher'),
    ],
  ])('%s', async ([, reason, alterInput], { server }) => {
    await expectRejection(orderForFamily(server, alterInput), 'declarations_invalid', { reason });
  });

  test('a non-boolean answer', async ({ server }) => {
    await expectRejection(
      orderForFamily(server, (input) => (input.declarations.statements[0].answers.pregnancy = 'no')),
      'invalid_input',
    );
  });

  test('a stale form version', async ({ server }) => {
    await publishNewWaiver(server);
    await expectRejection(orderForFamily(server), 'form_outdated');
  });
});

describe('a declaration', () => {
  test("records the form's hash, the signer, the responsible adult and the server's time", async ({
    server,
  }) => {
    await orderForFamily(server);
    const declarations = await server.listDocuments('declarations');
    expect(declarations.find(({ passengerId }) => passengerId === 'passenger-1')).toMatchObject({
      answers: NEGATIVE_ANSWERS,
      formVersion: 1,
      formHash: (await server.getDocument('declarationForms', '1')).hash,
      signer: { name: 'Asha Nair' },
      responsibleAdult: { name: 'Asha Nair', relationship: 'parent' },
      acceptedAt: server.now,
    });
  });

  test('keeps its version when a new form is published during payment', async ({ server }) => {
    const { orderId } = await orderForFamily(server);
    await publishNewWaiver(server);
    expect((await server.trekker.payOrder(orderId)).booking).toMatchObject({
      status: 'confirmed',
      formVersion: 1,
    });
  });

  test('is not edited by an update', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    const [original] = await server.listDocuments('declarations');
    await updateAnswers(server, booking, { asthma: true });
    expect(await server.getDocument('declarations', original.id)).toEqual(original);
  });

  test('is logged when an administrator reads it', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await server.admin.call('readDeclarations', { bookingId: booking.id.toLowerCase() });
    expect(await server.listDocuments('auditLog')).toContainEqual(
      expect.objectContaining({ action: 'declarations_read' }),
    );
  });

  test('reaches no booking, roster entry, alert, message or push', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await updateAnswers(server, booking, { heartCondition: true }, 'Pacemaker');
    await server.drainTasks();
    const documents = await Promise.all(
      ['bookings', 'roster', 'alerts', 'auditLog'].map((name) => server.listDocuments(name)),
    );
    expect(JSON.stringify([documents, server.fakes.inbox.messages, server.push.sentMessages])).not.toMatch(
      /heartCondition|Pacemaker/,
    );
  });
});

describe('updateHealthAnswers', () => {
  test('marks a passenger with a new blocking answer as not cleared for the gate', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await updateAnswers(server, booking, { recentSurgery: true });
    expect((await server.getDocument('roster', booking.id)).passengers[0].isCleared).toBe(false);
  });

  test('clears the passenger again after a correction', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await updateAnswers(server, booking, { recentSurgery: true });
    expect((await updateAnswers(server, booking, {})).notClearedPassengerIds).toEqual([]);
  });

  test.for([
    ['no other adult', [30, 15], ['passenger-0', 'passenger-1']],
    ['another adult', [30, 15, 18], ['passenger-0', 'passenger-1']],
  ])("decides a minor's clearance when a blocked adult leaves %s", async ([, ages, expected], { server }) => {
    const booking = await server.trekker.bookSlot(
      slotId,
      ages.map((age, index) => createPassenger(index, { age })),
    );
    expect((await updateAnswers(server, booking, { recentSurgery: true })).notClearedPassengerIds).toEqual(
      expected,
    );
  });

  test('clears a minor again together with the adult', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId, [
      createPassenger(0),
      createPassenger(1, { age: 15 }),
    ]);
    await updateAnswers(server, booking, { recentSurgery: true });
    expect((await updateAnswers(server, booking, {})).notClearedPassengerIds).toEqual([]);
  });

  test('adds one revision when the request is repeated', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await updateAnswers(server, booking, { asthma: true });
    expect((await updateAnswers(server, booking, { asthma: true })).declarationIds).toHaveLength(2);
  });

  test('is refused after entry', async ({ server }) => {
    const booking = await server.trekker.bookSlot(slotId);
    await server.markAtGate('entry', booking);
    await expectRejection(updateAnswers(server, booking, { asthma: true }), 'declarations_locked');
  });
});

describe('publishForm', () => {
  test('keeps the previous version readable', async ({ server }) => {
    await publishNewWaiver(server);
    expect((await server.getDocument('declarationForms', '1')).waiverText).toBe(INITIAL_FORM.waiverText);
  });

  test('refuses a question that repeats the words of another', async ({ server }) => {
    const questions = [...INITIAL_FORM.questions, { ...INITIAL_FORM.questions[0], id: 'repeat' }];
    await expectRejection(
      server.admin.call('publishForm', { baseVersion: 1, content: { ...INITIAL_FORM, questions } }),
      'invalid_input',
      { reason: 'This question is already asked' },
    );
  });

  test('refuses an edit of an outdated version', async ({ server }) => {
    await publishNewWaiver(server);
    await expectRejection(publishNewWaiver(server, 'A competing edit.'), 'edit_conflict');
  });

  test.for([
    ['removed', INITIAL_FORM.questions.slice(1)],
    ['made advisory', INITIAL_FORM.questions.map((question) => ({ ...question, isBlocking: false }))],
  ])('refuses a form with a mandatory question %s', async ([, questions], { server }) => {
    await expectRejection(
      server.admin.call('publishForm', { baseVersion: 1, content: { ...INITIAL_FORM, questions } }),
      'invalid_input',
    );
  });
});

test('publishing an unchanged form is refused', async ({ server }) => {
  await expectRejection(
    server.admin.call('publishForm', { baseVersion: 1, content: INITIAL_FORM }),
    'form_unchanged',
  );
});
