import { screen } from '@testing-library/react-native';
import { AppError } from '@/domain/common/errors';
import { createPassenger } from '../../dev/sample/party';
import { MOBILE_NUMBER } from '../support/builders';
import { listCalls, operationHandlers } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectText, fillField, setOnline, tap } from './support/interactions';
import { renderApp, restartApp } from './support/renderApp';
import { BOOKING } from './support/sampleState';

const VEHICLE_ROW = '22 BH 1234 AA, Car';

async function typeNewVehicle() {
  await tap('Add a vehicle');
  fillField('Registration number', '22 bh 1234 aa');
}

test('a saved passenger can be removed', async () => {
  collections.passengers = { saved: { ...createPassenger(0), userId: 'user-1' } };
  await renderApp('/profile');
  await tap(/^Asha Nair, .*Aadhaar ending 2346/);
  await tap('Remove from profile');
  await tap('Remove');
  expect(listCalls('deleteSavedItem')).toEqual([{ collection: 'passengers', id: 'passenger-0' }]);
});

test('Back asks before typed text is discarded', async () => {
  await renderApp('/profile');
  await typeNewVehicle();
  await tap('Back');
  await tap('Keep editing');
  await tap('Save vehicle');
  expect(listCalls('saveVehicle')).toMatchObject([{ vehicle: { regNumber: '22BH1234AA' } }]);
});

describe('a vehicle that is saved offline', () => {
  async function saveOffline() {
    await renderApp('/profile');
    await setOnline(false);
    await typeNewVehicle();
    await tap('Save vehicle');
    await restartApp('/profile');
  }

  test('is listed after a restart', async () => {
    await saveOffline();
    expect(screen.getByLabelText(VEHICLE_ROW)).toBeOnTheScreen();
  });

  test('is sent when the connection returns', async () => {
    await saveOffline();
    await setOnline(true);
    expect(listCalls('saveVehicle')).toHaveLength(1);
  });

  test('is reported, and no longer listed, if the server refuses it', async () => {
    operationHandlers.saveVehicle = () => Promise.reject(new AppError('forbidden'));
    await saveOffline();
    await setOnline(true);
    expectText('The vehicle 22 BH 1234 AA was not accepted');
    expect(screen.queryByLabelText(VEHICLE_ROW)).toBeNull();
  });
});

test('a new emergency contact is sent to the upcoming trip', async () => {
  await renderApp('/profile/details');
  fillField("Contact's name", 'Leela');
  fillField("Contact's phone", '98470 12345');
  await tap('Save');
  expect(listCalls('updateTripDetails')).toEqual([
    { bookingId: BOOKING.id, emergencyContact: { name: 'Leela', phone: MOBILE_NUMBER } },
  ]);
});
