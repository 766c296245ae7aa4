import { MINUTE_MS } from '@/domain/common/time';
import { isWeatherStale, TREK_ID } from '@/domain/trail';
import { logFailure } from '../common/logging';
import { trackChannel } from '../runtime/channelStatus';
import type { Handler } from '../runtime/handler';

const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** Refreshes a stale cache once for any number of concurrent callers. A failure keeps the old copy. */
export const refreshWeather: Handler<'refreshWeather'> = async ({ database, weather: source }) => {
  if (!source) return;
  const trek = await database.runAtomic(async (unit) => {
    const [storedTrek, weather, lock] = await Promise.all([
      unit.find('treks', TREK_ID),
      unit.find('weather', TREK_ID),
      unit.find('locks', 'weather'),
    ]);
    const isLocked = lock !== null && unit.now - lock.acquiredAt < RETRY_INTERVAL_MS;
    if (!storedTrek || isLocked || !isWeatherStale(weather, unit.now)) return null;
    unit.set('locks', 'weather', { acquiredAt: unit.now });
    return storedTrek;
  });
  if (!trek) return;

  try {
    const reading = await trackChannel(database, 'weather', () => source.fetchWeather(trek));
    await database.runAtomic((unit) => unit.set('weather', TREK_ID, { ...reading, fetchedAt: unit.now }));
  } catch (error) {
    logFailure('weather_refresh_failed', error);
  }
};
