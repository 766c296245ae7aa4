import { z } from 'zod';
import { MINUTE_MS } from '@/domain/common/time';

const MAX_AGE_MS = 30 * MINUTE_MS;

export const weatherSchema = z.object({
  fetchedAt: z.number(),
  tempC: z.number(),
  condition: z.enum([
    'clear',
    'partly_cloudy',
    'overcast',
    'fog',
    'drizzle',
    'rain',
    'heavy_rain',
    'snow',
    'thunderstorm',
  ]),
  windKph: z.number().nullable(),
  precipMm: z.number().nullable(),
  forecast: z.array(
    z.object({
      date: z.string(),
      maxC: z.number().nullable(),
      minC: z.number().nullable(),
      chanceOfRain: z.number().nullable(),
    }),
  ),
  credit: z.string(),
});
export type Weather = z.infer<typeof weatherSchema>;
export type WeatherCondition = Weather['condition'];

export function isWeatherStale(weather: Weather | null, now: number): boolean {
  return !weather || now - weather.fetchedAt > MAX_AGE_MS;
}
