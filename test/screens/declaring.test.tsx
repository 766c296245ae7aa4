import { screen } from '@testing-library/react-native';
import { createParty, createPassenger } from '../../dev/sample/party';
import { FORM, MOBILE_NUMBER } from '../support/builders';
import { listCalls } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import {
  chooseAnswer,
  expectText,
  fillField,
  fillPassenger,
  openBookingStep,
  publishCollections,
  tap,
} from './support/interactions';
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

test("a responsible adult who is not the parent gives the parent's consent and contact", async () => {
  await openBookingStep('/book/declarations', [ADULT, MINOR]);
  await tap('None of these apply');
  await tap(ADULT.name);
  await tap('Teacher or group leader');
  await tap('None of these apply');
  await tap(/confirms that a parent/);
  expectText('1 of 2 declared');
  fillField("Parent's name", 'Leela');
  fillField("Parent's phone", MOBILE_NUMBER);
  expectText('2 of 2 declared');
});

describe('a form that is republished during a booking', () => {
  const ASTHMA = FORM.questions.find(({ id }) => id === 'asthma');

  beforeEach(async () => {
    await openBookingStep('/book/declarations', [ADULT]);
    await chooseAnswer(ASTHMA.text, 'Yes');
    fillField('Note for rescuers (optional)', 'Inhaler in the top pocket');
    const questions = FORM.questions.map((question) =>
      question === ASTHMA ? { ...ASTHMA, text: 'Any trouble breathing?' } : question,
    );
    collections.declarationForms.current = {
      ...FORM,
      version: 2,
      questions,
      waiverText: `${FORM.waiverText}\nDrones are forbidden.`,
    };
    await publishCollections();
  });

  test('keeps the earlier note in view', () => {
    expect(screen.getByDisplayValue('Inhaler in the top pocket')).toBeOnTheScreen();
  });

  test('does not let the shortcut replace the earlier yes', async () => {
    await tap('None of the others apply');
    expectText('You answered Yes to');
    expectText('0 of 1 declared');
  });

  test('marks what changed in the waiver', () => {
    expectText('Drones are forbidden.');
  });
});
