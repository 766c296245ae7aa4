import { screen } from '@testing-library/react-native';
import { createParty, createPassenger } from '../../dev/sample/party';
import { listCalls } from './support/fakeCallables';
import { chooseAnswer, expectText, fillPassenger, openBookingStep, tap } from './support/interactions';
import { HELD_BOOKING_ID } from './support/sampleState';

const [ADULT, SECOND_ADULT] = createParty(2);
const MINOR = createPassenger(2, { name: 'Meenu', age: 12 });

async function blockFirstPassenger(passengers) {
  await openBookingStep('/book/declarations', passengers);
  await chooseAnswer('A heart condition?', 'Yes');
  expectText('We are sorry. Asha Nair cannot join this trek.');
}

test('nothing is answered in advance', async () => {
  await openBookingStep('/book/declarations', [ADULT]);
  expectText('0 of 1 declared');
  expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
});

test('going on without a blocked passenger lowers the hold and the fare', async () => {
  await blockFirstPassenger([ADULT, SECOND_ADULT]);
  await tap('Go on without them');
  expectText('Fare ₹1,000');
  expect(listCalls('updateHold')).toMatchObject([{ count: 1 }]);
});

test('going on without the only adult reports the unaccompanied minor', async () => {
  await blockFirstPassenger([ADULT, MINOR]);
  await tap('Go on without them');
  expectText('Anyone under 18 needs an adult');
});

test('the hold is released when nobody is left', async () => {
  await blockFirstPassenger([ADULT]);
  await tap('Release the place');
  expect(listCalls('releaseHold')).toEqual([{ bookingId: HELD_BOOKING_ID }]);
});

test('a replacement starts with no answers', async () => {
  await blockFirstPassenger([ADULT]);
  await tap('Replace this person');
  await fillPassenger({ name: 'Ravi Menon', age: 36, idNumber: '9999 4105 7058' });
  await tap('Done');
  expect(screen.getByLabelText('Ravi Menon, To do')).toBeOnTheScreen();
  expectText('0 of 1 declared');
});

test('a blocking answer can be corrected', async () => {
  await blockFirstPassenger([ADULT]);
  await tap('Correct the answer');
  await tap('None of these apply');
  expectText('1 of 1 declared');
});

test("a responsible adult who is not the parent confirms the parent's consent", async () => {
  await openBookingStep('/book/declarations', [ADULT, MINOR]);
  await tap('None of these apply');
  await tap(ADULT.name);
  await tap('Teacher or group leader');
  await tap('None of these apply');
  expectText('1 of 2 declared');
  await tap(/confirms that a parent/);
  expectText('2 of 2 declared');
});
