import { MINUTE_MS } from '@/domain/common/time';
import { createParser } from '@/lib/parser';

const MAX_AGE_MS = 30 * MINUTE_MS;

export type WeatherCondition =
  | 'clear'
  | 'partly_cloudy'
  | 'overcast'
  | 'fog'
  | 'drizzle'
  | 'rain'
  | 'heavy_rain'
  | 'snow'
  | 'thunderstorm';

export interface DayForecast {
  date: string;
  maxC: number | null;
  minC: number | null;
  chanceOfRain: number | null;
  /** These two are absent in format 1. */
  condition?: WeatherCondition | null;
  windKph?: number | null;
}

export interface Weather {
  fetchedAt: number;
  tempC: number;
  /** Null for a code that the app does not know. */
  condition: WeatherCondition | null;
  windKph: number | null;
  precipMm: number | null;
  forecast: DayForecast[];
  credit: string;
  creditUrl?: string;
}

export const parseWeather = createParser<Weather>({
  fetchedAt: 'number',
  tempC: 'number',
  forecast: 'array',
});

export function isWeatherStale(weather: Weather | null, now: number): boolean {
  return !weather || now - weather.fetchedAt > MAX_AGE_MS;
}

export type WeatherRisk = 'low' | 'moderate' | 'high';

/** Rates a day for an exposed ridge. Returns null if the forecast says too little to call it low. */
export function getWeatherRisk({
  condition,
  windKph,
  chanceOfRain,
}: Omit<DayForecast, 'date' | 'maxC' | 'minC'>): WeatherRisk | null {
  if (condition === 'thunderstorm' || condition === 'heavy_rain' || (windKph ?? 0) >= 60) return 'high';
  if (
    condition === 'fog' ||
    condition === 'rain' ||
    condition === 'snow' ||
    (windKph ?? 0) >= 40 ||
    (chanceOfRain ?? 0) >= 50
  )
    return 'moderate';
  return condition && chanceOfRain !== null ? 'low' : null;
}
