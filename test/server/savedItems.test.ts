import { expect } from 'vitest';
import { MAX_SAVED_ITEMS } from '@/domain/party/queries';
import { createPassenger } from '../../dev/sample/party';
import { expectRejection, test } from '../support/serverFixture';

const CAR = { id: 'vehicle-1', regNumber: 'KL06AB1234', type: 'car' };
const BUS = { id: 'vehicle-2', regNumber: 'KL07C99', type: 'bus' };

test('a saved passenger keeps four digits of an Aadhaar number', async ({ server }) => {
  await server.trekker.call('savePassenger', { passenger: createPassenger(0, { idNumber: '234123412346' }) });
  expect(await server.listDocuments('passengers')).toMatchObject([{ idNumber: 'XXXXXXXX2346' }]);
});

test('saving the same person again updates the saved passenger', async ({ server }) => {
  await server.trekker.call('savePassenger', { passenger: createPassenger(0) });
  await server.trekker.call('savePassenger', { passenger: createPassenger(0, { id: 'other', age: 31 }) });
  expect(await server.listDocuments('passengers')).toMatchObject([{ id: 'passenger-0', age: 31 }]);
});

test('two devices that save the same vehicle at once store it once', async ({ server }) => {
  await Promise.all(
    ['first', 'second'].map((id) => server.trekker.call('saveVehicle', { vehicle: { ...CAR, id } })),
  );
  expect(await server.listDocuments('vehicles')).toHaveLength(1);
});

test("editing a vehicle to another's number is refused", async ({ server }) => {
  for (const vehicle of [CAR, BUS]) await server.trekker.call('saveVehicle', { vehicle });
  await expectRejection(
    server.trekker.call('saveVehicle', { vehicle: { ...BUS, regNumber: CAR.regNumber } }),
    'already_saved',
  );
});

test("a stranger cannot replace another user's vehicle", async ({ server }) => {
  await server.trekker.call('saveVehicle', { vehicle: CAR });
  await expectRejection((await server.createUser()).call('saveVehicle', { vehicle: CAR }), 'forbidden');
});

test("a stranger cannot delete another user's vehicle", async ({ server }) => {
  await server.trekker.call('saveVehicle', { vehicle: CAR });
  await (await server.createUser()).call('deleteSavedItem', { collection: 'vehicles', id: CAR.id });
  expect(await server.listDocuments('vehicles')).toHaveLength(1);
});

test('an account cannot exceed the limit on saved vehicles', async ({ server }) => {
  await server.context.database.runAtomic((unit) => {
    for (let index = 0; index < MAX_SAVED_ITEMS; index++)
      unit.set('vehicles', `v${index}`, { ...BUS, id: `v${index}`, userId: server.trekker.userId });
  });
  await expectRejection(server.trekker.call('saveVehicle', { vehicle: CAR }), 'invalid_input');
});
