import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { expect } from 'vitest';
import { addDays, formatShortDate, toEpochMs } from '@/domain/common/time';
import { affectsBooking } from '@/domain/notice/notice';
import { createSlot } from '@/domain/trail/slot';
import { SAMPLE_PATTERN } from '../../dev/sample/trek';
import { createNotice, PROPERTY_OPTIONS } from '../support/builders';
import { test } from '../support/serverFixture';
import { TestServer } from '../support/TestServer';

const DATES = ['2030-01-20', '2030-01-21', '2030-01-22'];
const ALARM_PATTERN = /Instruction (\d+)[^]*This concerns your booking/;

const steps = fc.record({
  command: fc.constantFrom('edit', 'edit', 'book', 'book', 'reschedule'),
  date: fc.constantFrom(...DATES),
  severity: fc.constantFrom('critical', 'critical', 'warning'),
  shouldNotify: fc.boolean(),
  shouldDrain: fc.boolean(),
});

async function assertEveryoneIsInformed(server, users) {
  await server.drainTasks();
  const notice = await server.getDocument('notices', 'fire');
  for (const { actor, bookingId } of users) {
    const booking = await server.getDocument('bookings', bookingId);
    const texts = server.fakes.inbox
      .listMessages(actor.contact)
      .filter(({ subject }) => subject.includes('Wildfire'))
      .map(({ text }) => text);
    const isAffected = notice !== null && affectsBooking(notice, booking, server.now);
    if (isAffected && (notice.severity === 'critical' || ALARM_PATTERN.test(texts.at(-1)))) {
      expect(texts.at(-1)).toContain(notice.advice);
      expect(texts.at(-1)).toContain(`for ${formatShortDate(booking.date)}`);
    } else {
      expect(texts.at(-1) ?? '').not.toMatch(ALARM_PATTERN);
    }
  }
}

async function runScenario(server, scenario) {
  const users = [];
  let revision = 0;
  for (const { command, date, severity, shouldNotify, shouldDrain } of scenario) {
    const slotId = createSlot(date, SAMPLE_PATTERN[0]).id;
    const movableUser = users.find(({ hasMoved }) => !hasMoved);
    if (command === 'edit') {
      const content = createNotice({
        title: 'Wildfire',
        severity,
        advice: `Instruction ${revision}`,
        startsAt: toEpochMs(date),
        endsAt: toEpochMs(addDays(date, 1)),
      });
      ({ revision } = await server.admin.call('saveNotice', {
        requestId: randomUUID(),
        noticeId: 'fire',
        baseRevision: revision,
        content,
        shouldNotify,
      }));
    } else if (command === 'reschedule' && movableUser) {
      await movableUser.actor.call('rescheduleBooking', {
        bookingId: movableUser.bookingId,
        slotId,
        expectedAmount: 0,
      });
      movableUser.hasMoved = true;
    } else {
      const actor = await server.createUser();
      users.push({ actor, bookingId: (await actor.bookSlot(slotId)).id });
    }
    if (shouldDrain) await assertEveryoneIsInformed(server, users);
  }
  if (revision > 0)
    await server.admin.call('endNotice', {
      requestId: randomUUID(),
      noticeId: 'fire',
      baseRevision: revision,
      shouldSendAllClear: false,
    });
  await assertEveryoneIsInformed(server, users);
}

test(
  'whoever is affected has the current instruction, and nobody else is left with one',
  { timeout: 300_000 },
  async () => {
    const property = fc.asyncProperty(fc.array(steps, { minLength: 8, maxLength: 12 }), async (scenario) => {
      const server = await new TestServer().start();
      await runScenario(server, scenario).finally(() => server.stop());
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 8, endOnFailure: true });
  },
);
