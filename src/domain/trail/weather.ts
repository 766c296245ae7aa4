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
}

export interface Weather {
  fetchedAt: number;
  tempC: number;
  condition: WeatherCondition;
  windKph: number | null;
  precipMm: number | null;
  forecast: DayForecast[];
  credit: string;
}

export const parseWeather = createParser<Weather>({
  fetchedAt: 'number',
  tempC: 'number',
  forecast: 'array',
});

export function isWeatherStale(weather: Weather | null, now: number): boolean {
  return !weather || now - weather.fetchedAt > MAX_AGE_MS;
}
