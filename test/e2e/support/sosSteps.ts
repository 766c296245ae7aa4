import { createParty } from '../../../dev/sample/party';
import { createMark, NOW, TODAY_SLOT } from '../../support/builders';
import type { Phone } from '../../support/Phone';

export const LOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: { latitude: 10.0931, longitude: 77.1972, accuracy: 12 },
};

export async function enterTrail(actors) {
  const booking = await actors.trekker.bookSlot(TODAY_SLOT.id, createParty(3));
  await actors.gate.call('syncGateMarks', { marks: [createMark('entry', booking, NOW)] });
  return booking;
}

/** Presses the SOS button until it is replaced by the status. */
export async function holdSosButton(phone: Phone) {
  const button = phone.findRole('button', 'SOS. Hold for 3 seconds');
  await button.hover();
  await phone.page.mouse.down();
  await button.waitFor({ state: 'hidden' });
  await phone.page.mouse.up();
}
