import { createActor } from '../../../dev/sample/Actor';
import { createParty } from '../../../dev/sample/party';
import { seedInstallation } from '../../../dev/sample/seedSampleData';
import { FUTURE_SLOT, MOBILE_NUMBER, NOW, TODAY_SLOT } from '../../support/builders';
import { listScreens } from '../../support/screenCatalog';
import { enterTrail } from './sosSteps';

const POSITION = { lat: 10.0931, lon: 77.1972, accuracyM: 12, at: NOW };

/** Creates the data that every screen needs, and returns the screen catalog for it. */
export async function seedScreens(stack, actors) {
  await seedInstallation(stack, NOW);
  const booking = await actors.trekker.bookSlot(FUTURE_SLOT.id, createParty(3));
  const activeBooking = await enterTrail(actors);
  const sosSender = await createActor(stack, MOBILE_NUMBER);
  await sosSender.call('raiseSos', {
    sosId: 'sos-1',
    bookingId: (await sosSender.bookSlot(TODAY_SLOT.id, createParty(2))).id,
    requestedAt: NOW,
    position: POSITION,
  });
  const notice = (await stack.context.database.list({ collection: 'notices' })).find(
    ({ type }) => type === 'wildlife',
  );
  return listScreens({
    bookingId: booking.id,
    activeBookingId: activeBooking.id,
    noticeId: notice.id,
    sosId: 'sos-1',
  });
}
