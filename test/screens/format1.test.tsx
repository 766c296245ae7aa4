import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import gatePhone from '../fixtures/format1/gatePhone.json';
import fixture from '../fixtures/format1/index.json';
import trekkerPhone from '../fixtures/format1/trekkerPhone.json';
import { listCalls, operationHandlers } from './support/fakeCallables';
import { connection, writePath } from './support/fakeFirestore';
import { expectText, fillField, setOnline, tap } from './support/interactions';
import { renderApp, restartApp } from './support/renderApp';

const { bookingIds } = fixture;

/** Opens this release, offline, on a device that release 1.0.0 wrote. */
async function openOffline(entries, urlPath) {
  jest.setSystemTime(fixture.savedAt - entries['sholaPass/clock'].data.offsetMs);
  await AsyncStorage.multiSet(Object.entries(entries).map(([key, entry]) => [key, JSON.stringify(entry)]));
  connection.isOnline = false;
  await renderApp(urlPath, null);
}

describe("a trekker's phone", () => {
  test.each([
    ['the trek', '/', 'Meesapulimala'],
    ['the weather', '/', '14°C'],
    ['a notice', `/notice/${fixture.noticeId}`, 'A herd of six.'],
    ['an unsent acknowledgement', `/notice/${fixture.noticeId}`, 'We will tell the trail office'],
    ['a ticket', `/ticket/${bookingIds.upcoming}`, 'KL 06 AB 1234'],
    ['a cancelled booking', `/ticket/${bookingIds.cancelled}`, '₹2,000'],
    ['declarations', `/ticket/${bookingIds.upcoming}/declarations`, 'Surgery in the last six months? Yes'],
    ['alerts', '/alerts', '₹2,000 refunded'],
    ['a saved passenger', '/profile', 'മീന നായർ'],
    ['a saved vehicle', '/profile', 'KL 06 AB 1234'],
    ['a pending payment', '/book/review', 'Checking payment'],
    ['an unsent SOS', `/ticket/${bookingIds.entered}/trek`, 'Not sent'],
  ])('shows %s', async (_description, urlPath, expectedText) => {
    await openOffline(trekkerPhone, urlPath);
    expectText(expectedText);
  });

  test('counts no confirmations on a ticket whose signer is unknown', async () => {
    await openOffline(trekkerPhone, `/ticket/${bookingIds.upcoming}`);
    expect(screen.queryByText(/adults? ha(s|ve) confirmed/)).toBeNull();
  });

  test('keeps the location sharing setting', async () => {
    await openOffline(trekkerPhone, `/ticket/${bookingIds.entered}/trek`);
    expect(screen.getByLabelText('Share my location')).toBeChecked();
  });

  test('sends its unsent work once, after a second start', async () => {
    operationHandlers.verifyPayment = () => ({ outcome: 'unpaid' });
    await openOffline(trekkerPhone, '/');
    await restartApp('/');
    writePath.mockClear();
    await setOnline(true);
    expect(listCalls('raiseSos')).toMatchObject([
      { bookingId: bookingIds.entered, position: { lat: 10.0931 } },
    ]);
    expect(listCalls('verifyPayment')).toHaveLength(1);
    expect(writePath).toHaveBeenCalledWith(
      expect.stringContaining('acknowledgements/'),
      expect.objectContaining({ noticeId: fixture.noticeId }),
    );
  });
});

describe('a gate phone', () => {
  test('counts its unsent marks in On trail', async () => {
    await openOffline(gatePhone, '/gate/on-trail');
    expectText('9 people in 3 groups');
  });

  test('admits a ticket from its stored roster', async () => {
    await openOffline(gatePhone, '/gate/scan');
    fillField('Booking ID', bookingIds.expected);
    await tap('Look up');
    expectText('Valid ticket');
  });

  test('sends its marks', async () => {
    await openOffline(gatePhone, '/gate/scan');
    await setOnline(true);
    expect(listCalls('syncGateMarks').flatMap(({ marks }) => marks)).toMatchObject([
      { kind: 'entry', ticket: { bookingId: bookingIds.arriving } },
      { kind: 'exit', ticket: { bookingId: bookingIds.leaving } },
    ]);
  });
});
