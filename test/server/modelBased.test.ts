import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS } from '@/domain/common/time';
import { createActor } from '../../dev/sample/Actor';
import { PROPERTY_OPTIONS } from '../support/builders';
import { TestServer } from '../support/TestServer';
import { COMMANDS, QUOTA, SLOTS } from '../support/modelCommands';
import {
  assertCapacityInvariants,
  assertDailyLimits,
  assertMoneyInvariants,
  listSlotsByDate,
  sumField,
} from '../support/modelInvariants';

const USER_COUNT = 4;

const steps = fc.record({
  // Booking commands are weighted, so that closures do not leave the slots closed for most of a run.
  command: fc.oneof(
    fc.constantFrom(...Object.keys(COMMANDS)),
    fc.constantFrom('startCheckout', 'completeBooking', 'rescheduleBooking', 'cancelBooking'),
    fc.constantFrom('completeBooking', 'removePassenger', 'replacePassenger'),
    fc.constantFrom('completeBooking', 'joinWaitlist', 'takeOffer'),
  ),
  userIndex: fc.nat(USER_COUNT - 1),
  slot: fc.constantFrom(...SLOTS),
  count: fc.integer({ min: 1, max: 3 }),
});
const concurrentRounds = fc.array(fc.array(steps, { minLength: 3, maxLength: 6 }), {
  minLength: 10,
  maxLength: 14,
});

async function runScenario(server, rounds) {
  server.fakes.processor.webhooks.mode = 'delay';
  await server.savePattern({ '06:00': 3, '06:30': QUOTA - 3 });
  const instances = [server.createInstance(), server.createInstance()];
  const users = await Promise.all(
    Array.from({ length: USER_COUNT }, async (_, index) => ({
      actor: await createActor(instances[index % 2], `user${index}@example.com`),
    })),
  );

  for (const round of rounds) {
    server.now += 1;
    const slotsByDate = await listSlotsByDate(server);
    const editedQuotas = round
      .filter(({ command }) => command === 'editPattern')
      .map(({ count }) => QUOTA + 1 - count);
    await Promise.all(
      round.map((step) => COMMANDS[step.command]({ ...step, server, user: users[step.userIndex] })),
    );
    await assertCapacityInvariants(server);
    await assertDailyLimits(
      server,
      slotsByDate,
      Math.max(sumField(slotsByDate[0], 'quota'), ...editedQuotas),
    );
  }
  server.fakes.processor.isRefusingRefunds = false;
  await server.advanceTime(7 * DAY_MS);
  await assertCapacityInvariants(server);
  await assertMoneyInvariants(server);
  expect(await server.getTakingsTotals()).toEqual(server.getProcessorTotals());
}

test(
  'capacity and money are conserved under random concurrent operations',
  { timeout: 900_000 },
  async () => {
    const property = fc.asyncProperty(concurrentRounds, async (rounds) => {
      const server = await new TestServer().start();
      await runScenario(server, rounds).finally(() => server.stop());
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 12, endOnFailure: true });
  },
);
