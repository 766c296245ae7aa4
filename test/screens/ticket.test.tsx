import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Brightness from 'expo-brightness';
import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import RazorpayCheckout from 'react-native-razorpay';
import { createApp } from '@/app/createApp';
import { storeBooking } from '@/core/booking/bookingStore';
import { razorpaySheet } from '@/core/payment/razorpaySheet';
import { AppError } from '@/domain/common/errors';
import { MINUTE_MS } from '@/domain/common/time';
import { SAMPLE_TREK } from '../../dev/sample/trek';
import { createBooking, NOW, TODAY_SLOT } from '../support/builders';
import { serverState } from './support/fakeCallables';
import { collections } from './support/fakeFirestore';
import { expectText, tap } from './support/interactions';
import { advanceTimers, renderApp, startRuntime } from './support/renderApp';
import { ACTIVE_BOOKING, BOOKING } from './support/sampleState';

const ORDER = {
  orderId: 'order_1',
  keyId: 'key',
  amount: 100_000,
  merchantName: 'Office',
  description: 'Pass',
  contact: '+919847012345',
  expiresAt: 0,
};

describe('start-up', () => {
  async function launchWithStoredTicket(importRuntime) {
    await startRuntime();
    await storeBooking(ACTIVE_BOOKING);
    jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
    const App = createApp(importRuntime);
    render(<App />);
    await advanceTimers();
    await advanceTimers();
  }

  test("draws today's ticket before the runtime has loaded", async () => {
    await launchWithStoredTicket(() => new Promise(() => {}));
    expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
  });

  test('names a missing setting', async () => {
    await launchWithStoredTicket(() =>
      Promise.reject(
        new AppError('not_configured', { field: 'EXPO_PUBLIC_FIREBASE_API_KEY', reason: 'missing' }),
      ),
    );
    expect(screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY is missing/)).toBeOnTheScreen();
  });
});

describe('the Ticket screen', () => {
  test('maximizes the brightness', async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    expect(Brightness.setBrightnessAsync).toHaveBeenCalledWith(1);
  });

  test('keeps the display awake', async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  });

  test('restores the brightness when it closes', async () => {
    jest.mocked(Brightness.getBrightnessAsync).mockResolvedValue(0.4);
    await renderApp(`/ticket/${BOOKING.id}`);
    fireEvent.press(screen.getByLabelText('Back'));
    await advanceTimers();
    if (Platform.OS === 'android') expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalled();
    else expect(Brightness.setBrightnessAsync).toHaveBeenLastCalledWith(0.4);
  });

  test('shares a PDF named after the booking', async () => {
    const printedFile = new File(Paths.cache, 'printed.pdf');
    printedFile.create();
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
    await renderApp(`/ticket/${BOOKING.id}`);
    fireEvent.press(screen.getByLabelText('Save as PDF'));
    await advanceTimers();
    expect(decodeURI(jest.mocked(shareAsync).mock.lastCall[0])).toMatch(/Shola Pass K7M4-9XRT\.pdf$/);
    expect(jest.mocked(printToFileAsync).mock.lastCall[0].margins.left).toBeGreaterThan(0);
  });

  test('reads the brightness only on iOS, which needs it to restore it', async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    expect(Brightness.getBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  test('shares a picture in one tap', async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    await tap('Share as a picture');
    expect(decodeURI(jest.mocked(shareAsync).mock.lastCall[0])).toMatch(/Shola Pass K7M4-9XRT\.png$/);
  });

  test('adds a calendar event that starts at the reporting time', async () => {
    await renderApp(`/ticket/${BOOKING.id}`);
    await tap('Add to calendar');
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        startDate: new Date(BOOKING.startsAt - SAMPLE_TREK.reportMinutes * MINUTE_MS),
      }),
    );
  });

  test("shows its day's forecast", async () => {
    const forecast = [{ date: BOOKING.date, minC: 9, maxC: 17, chanceOfRain: 40 }];
    collections.weather = { main: { fetchedAt: NOW, tempC: 12, condition: 'clear', forecast, credit: '' } };
    await renderApp(`/ticket/${BOOKING.id}`);
    expectText('9° to 17°C · Rain 40%');
  });
});

describe('the native payment sheet', () => {
  test("is opened with the server's order", async () => {
    jest
      .mocked(RazorpayCheckout.open)
      .mockResolvedValue({ razorpay_payment_id: 'pay_1', razorpay_signature: 'signature' });
    expect(await razorpaySheet.open(ORDER, 60_000)).toEqual({ paymentId: 'pay_1', signature: 'signature' });
    expect(RazorpayCheckout.open).toHaveBeenCalledWith(
      expect.objectContaining({ key: 'key', order_id: 'order_1', amount: 100_000, timeout: 60 }),
    );
  });

  test('reports a rejection as an unknown outcome', async () => {
    jest.mocked(RazorpayCheckout.open).mockRejectedValue({ code: 0, description: 'payment_cancelled' });
    expect(await razorpaySheet.open(ORDER, 60_000)).toBeNull();
  });
});

test('inside 24 hours the ticket gives the reason instead of Cancel', async () => {
  collections.bookings = { booking: createBooking({}, TODAY_SLOT) };
  await renderApp(`/ticket/${BOOKING.id}`);
  expectText('Less than 24 hours before the start');
  expect(screen.queryByLabelText('Cancel')).toBeNull();
});

test('an app below the minimum version asks for an update beside its stored ticket', async () => {
  serverState.isUpdateRequired = true;
  await renderApp(`/ticket/${ACTIVE_BOOKING.id}`);
  expectText('Update Shola Pass');
  expect(screen.getByLabelText('Ticket QR code')).toBeOnTheScreen();
});
