import { Router } from 'express';
import { listDates, toTrailDate } from '@/domain/common/time';
import type { Clock } from '../../functions/src/common/Clock';

/** Serves fixed readings in Open-Meteo's forecast format. */
export class FakeWeather {
  mode: 'available' | 'unavailable' | 'malformed' | 'imperial' | 'unknownCode' = 'available';
  requestCount = 0;

  constructor(private readonly clock: Clock) {}

  reset(): void {
    this.mode = 'available';
    this.requestCount = 0;
  }

  createRoutes(): Router {
    return Router().get('/v1/forecast', (_request, response) => {
      this.requestCount += 1;
      if (this.mode === 'unavailable')
        return void response.status(503).json({ error: true, reason: 'Unavailable' });
      if (this.mode === 'malformed') return void response.send('Unexpected error while streaming data');
      response.json({
        current_units: {
          temperature_2m: this.mode === 'imperial' ? '°F' : '°C',
          wind_speed_10m: 'km/h',
          precipitation: 'mm',
        },
        current: {
          temperature_2m: 13.6,
          weather_code: this.mode === 'unknownCode' ? 42 : 2,
          wind_speed_10m: 18.4,
          precipitation: 0,
        },
        daily: {
          time: listDates(toTrailDate(this.clock.getTime()), 3),
          weather_code: [2, 45, 95],
          wind_speed_10m_max: [21.3, 26, 44.5],
          temperature_2m_max: [18.2, 17.4, 15.9],
          temperature_2m_min: [7.1, 6.4, 8],
          precipitation_probability_max: [10, 25, 70],
        },
      });
    });
  }
}
