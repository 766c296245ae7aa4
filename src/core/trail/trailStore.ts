import { parseTrek, parseWeather, type Trek, type Weather } from '@/domain/trail';
import { createPersistedStore } from '@/lib/storage/persistence';

interface TrailState {
  trek: Trek | null;
  weather: Weather | null;
  /** The last time at which the server was known to be connected. Null until it first answers. */
  updatedAt: number | null;
}

export const useTrailStore = createPersistedStore<TrailState>({
  name: 'trail',
  owner: 'device',
  initialState: { trek: null, weather: null, updatedAt: null },
  parse: ({ trek, weather, updatedAt }) => ({
    trek: parseTrek(trek) ?? null,
    weather: parseWeather(weather) ?? null,
    updatedAt: typeof updatedAt === 'number' ? updatedAt : null,
  }),
});
