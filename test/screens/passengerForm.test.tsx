import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { createParty, createPassenger } from '../../dev/sample/party';
import { listCalls } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectText, fillPassenger, openBookingStep, tap } from './support/interactions';
import { advanceTimers, renderApp } from './support/renderApp';

const PASSENGER = createPassenger(0, { idType: 'voter', idNumber: 'ABC1234567', idDocumentId: 'file-1' });

test.each([
  ['abc 1234567', 'file-1'],
  ['XYZ7654321', null],
])('saving the ID number %s leaves the ID file %s', async (idNumber, idDocumentId) => {
  collections.passengers = { [PASSENGER.id]: { ...PASSENGER, userId: 'user-1' } };
  await renderApp('/profile');
  fireEvent.press(screen.getByText(PASSENGER.name));
  await advanceTimers();
  fireEvent.changeText(screen.getByLabelText('ID number'), idNumber);
  fireEvent.press(screen.getByLabelText(/^Save/));
  await advanceTimers();
  expect(listCalls('savePassenger')).toMatchObject([{ passenger: { id: PASSENGER.id, idDocumentId } }]);
});

test('each error is shown beside its field', async () => {
  await openBookingStep('/book/passenger', [], { count: 1 });
  await fillPassenger({ name: 'Kichu', age: 9, idNumber: '2341' });
  await tap('Done');
  expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
    'Trekkers must be at least 10 years old',
    'An Aadhaar number has 12 digits',
  ]);
});

test('adding a passenger beyond the party size enlarges the hold', async () => {
  await openBookingStep('/book/passenger', createParty(1));
  await fillPassenger({ name: 'Meenu', age: 12, idNumber: '9999 7165 8847' });
  await tap('Done');
  expect(listCalls('updateHold')).toMatchObject([{ count: 2 }]);
});

test('two passengers whose Aadhaar numbers end alike get a hint', async () => {
  await openBookingStep('/book/passengers', [
    createPassenger(0),
    createPassenger(1, { idNumber: 'XXXXXXXX2346' }),
  ]);
  expectText('The IDs of Asha Nair and Ravi Menon look the same');
});

test('a full Aadhaar number is never stored', async () => {
  await openBookingStep('/book/passenger', [], { count: 1 });
  await fillPassenger({ name: 'Asha Nair', age: 34 });
  await tap('Done');
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toMatch(/2341 ?2341/);
});
