import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, getStartOfDay, HOUR_MS, toTrailDate } from '@/domain/common/time';
import { getGuideAdvice } from '@/domain/trail/fieldGuide';
import { TREK_ID } from '@/domain/trail/trek';
import { selectUserBookings } from '../../functions/src/booking/queries';
import { extendBookingWindow } from '../../functions/src/trail/slots';
import { SAMPLE_CONTACTS } from '../constants';
import { createDevContext } from '../stack/createDevContext';
import type { Stack } from '../stack/startStack';
import { type Backend, createActor } from './Actor';
import { createNoticeContent, fillSlot, getSlotId, installTrek, publishNotice } from './installation';
import { createParty } from './party';

export async function seedInstallation(backend: Backend, now: number): Promise<void> {
  const { admin } = await installTrek(backend);
  const getDate = (dayOffset: number) => addDays(toTrailDate(now), dayOffset);

  await fillSlot(backend, getSlotId(getDate(1)), 38);
  await fillSlot(backend, getSlotId(getDate(2)), 48);
  await fillSlot(backend, getSlotId(getDate(4)), 50);
  await fillSlot(backend, getSlotId(getDate(4), '08:30'), 50);
  await admin.call('closeDates', {
    requestId: randomUUID(),
    firstDate: getDate(9),
    lastDate: getDate(10),
    reason: 'Fire lines are being cleared along the ridge.',
  });
  const advisory = createNoticeContent(now, {
    type: 'wildlife',
    severity: 'warning',
    title: 'Gaur near Rhodo Valley',
    body: 'A herd of about ten, with calves, is grazing beside the path.',
    advice: getGuideAdvice('gaur'),
    endsAt: now + 3 * DAY_MS,
    sighting: {
      species: 'gaur',
      seenAt: now - 2 * HOUR_MS,
      locationName: 'Rhodo Valley',
      coordinates: { lat: 10.0986, lon: 77.1882 },
    },
  });
  await publishNotice(admin, advisory);
}

/** Books today's first slot with the clock at midnight, so that it works at any hour. */
async function seedTodaysTicket(stack: Stack, now: number): Promise<void> {
  const context = createDevContext(stack.app, stack.ports.web, { getTime: () => getStartOfDay(now) });
  const trekker = await createActor({ context, fakes: stack.fakes }, SAMPLE_CONTACTS.trekker);
  await extendBookingWindow(context);

  const today = toTrailDate(now);
  const bookings = await context.database.list(selectUserBookings(trekker.userId, ['confirmed', 'entered']));
  if (bookings.some((booking) => booking.date === today)) return;
  await trekker.bookSlot(getSlotId(today), createParty(3)).catch((error: Error) => {
    console.warn(`No sample ticket for today, because the sample data was edited: ${error.message}`);
  });
}

export async function seedSampleData(stack: Stack): Promise<void> {
  const now = stack.clock.getTime();
  if (!(await stack.context.database.find('treks', TREK_ID))) await seedInstallation(stack, now);
  await seedTodaysTicket(stack, now);
}
