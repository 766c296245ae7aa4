import { z } from 'zod';
import type { WeatherCondition } from '@/domain/trail';
import type { SettingReader } from '../common/settings';
import { parseJsonResponse, sendRequest } from './http';
import type { WeatherSource } from './ports';

const FORECAST_DAYS = 3;

const WMO_CODES: [WeatherCondition, number[]][] = [
  ['clear', [0, 1]],
  ['partly_cloudy', [2]],
  ['overcast', [3]],
  ['fog', [45, 48]],
  ['drizzle', [51, 53, 55, 56, 57]],
  ['rain', [61, 63, 66, 80, 81]],
  ['heavy_rain', [65, 67, 82]],
  ['snow', [71, 73, 75, 77, 85, 86]],
  ['thunderstorm', [95, 96, 99]],
];

const conditionSchema = z
  .number()
  .nullable()
  .transform((code) => WMO_CODES.find(([, codes]) => code !== null && codes.includes(code))?.[0] ?? null);

const temperatureSchema = z.number().min(-60).max(60);

function createSeriesSchema(valueSchema: z.ZodNumber) {
  return z.array(valueSchema.nullable()).min(FORECAST_DAYS);
}

const forecastSchema = z.object({
  current_units: z.object({
    temperature_2m: z.literal('°C'),
    wind_speed_10m: z.literal('km/h'),
    precipitation: z.literal('mm'),
  }),
  current: z.object({
    temperature_2m: temperatureSchema,
    weather_code: conditionSchema,
    wind_speed_10m: z.number().min(0).max(500).nullable(),
    precipitation: z.number().min(0).max(500).nullable(),
  }),
  daily: z.object({
    time: z.array(z.iso.date()).min(FORECAST_DAYS),
    weather_code: z.array(conditionSchema).default([]),
    wind_speed_10m_max: z.array(z.number().nullable()).default([]),
    temperature_2m_max: createSeriesSchema(temperatureSchema),
    temperature_2m_min: createSeriesSchema(temperatureSchema),
    precipitation_probability_max: createSeriesSchema(z.number().min(0).max(100)),
  }),
});

export function createOpenMeteoSource(baseUrl: string, getSetting: SettingReader): WeatherSource {
  return {
    async fetchWeather({ lat, lon, altitudeM }) {
      const parameters = new URLSearchParams({
        latitude: String(lat),
        longitude: String(lon),
        elevation: String(altitudeM),
        current: 'temperature_2m,weather_code,wind_speed_10m,precipitation',
        daily:
          'weather_code,wind_speed_10m_max,temperature_2m_max,temperature_2m_min,precipitation_probability_max',
        forecast_days: String(FORECAST_DAYS),
        timezone: 'Asia/Kolkata',
      });
      const apiKey = getSetting('WEATHER_API_KEY');
      if (apiKey) parameters.set('apikey', apiKey);

      const response = await sendRequest('weather', `${baseUrl}/v1/forecast?${parameters}`);
      const { current, daily } = parseJsonResponse('weather', response, forecastSchema);
      return {
        tempC: current.temperature_2m,
        condition: current.weather_code,
        windKph: current.wind_speed_10m,
        precipMm: current.precipitation,
        forecast: daily.time.slice(0, FORECAST_DAYS).map((date, index) => ({
          date,
          condition: daily.weather_code[index] ?? null,
          windKph: daily.wind_speed_10m_max[index] ?? null,
          maxC: daily.temperature_2m_max[index] ?? null,
          minC: daily.temperature_2m_min[index] ?? null,
          chanceOfRain: daily.precipitation_probability_max[index] ?? null,
        })),
        credit: getSetting('WEATHER_CREDIT'),
        creditUrl: getSetting('WEATHER_CREDIT_URL') ?? '',
      };
    },
  };
}
