import { openURL } from 'expo-linking';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/common/time';
import { NOW, TODAY } from '../support/builders';
import { collections } from './support/fakeFirestore';
import { expectNoText, expectText, setOnline, tap } from './support/interactions';
import { advanceTimers, renderApp } from './support/renderApp';

const YESTERDAYS_WEATHER = {
  fetchedAt: NOW - DAY_MS,
  tempC: 15,
  condition: null,
  windKph: 5,
  precipMm: 0,
  forecast: [
    { date: addDays(TODAY, -1), maxC: 21, minC: 11, chanceOfRain: 0 },
    { date: TODAY, maxC: 22, minC: 12, chanceOfRain: 0 },
  ],
  credit: 'Sample weather data',
  creditUrl: 'https://weather.example/',
};

beforeEach(() => {
  collections.weather = { main: YESTERDAYS_WEATHER };
});

test('old weather has no tile for a day that has passed', async () => {
  await renderApp('/', 'guest');
  expectText('22° / 12°');
  expectNoText('21° / 11°');
});

test('the weather credit opens its link', async () => {
  await renderApp('/', 'guest');
  await tap(YESTERDAYS_WEATHER.credit);
  expect(openURL).toHaveBeenCalledWith(YESTERDAYS_WEATHER.creditUrl);
});

test('"Last updated" is the last time connected, not the last change', async () => {
  await renderApp('/', 'guest');
  jest.setSystemTime(NOW + 3 * HOUR_MS);
  await advanceTimers(2 * MINUTE_MS);
  await setOnline(false);
  expectText(/Last updated 10 Jan, 8:0\d\sAM/);
});
