import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon, type IconName } from '@/components/Icon';
import { Card, Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { COLORS, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useOperationQuery } from '@/core/server';
import { useTrailStore } from '@/core/trail';
import {
  DAY_MS,
  formatAge,
  formatDate,
  formatDateTime,
  MINUTE_MS,
  toEpochMs,
  toTrailDate,
} from '@/domain/common/time';
import { isWeatherStale, type Weather, type WeatherCondition } from '@/domain/trail';
import { useInterval } from '@/lib/hooks/useInterval';
import { useIsOffline } from '@/lib/hooks/useIsOffline';
import { useNow } from '@/lib/hooks/useNow';

const REFRESH_RETRY_MS = 3 * MINUTE_MS;
const FORECAST_RANGE_MS = 3 * DAY_MS;

const CONDITIONS: Record<WeatherCondition, { label: string; icon: IconName }> = {
  clear: { label: 'Clear', icon: 'weather-sunny' },
  partly_cloudy: { label: 'Partly cloudy', icon: 'weather-partly-cloudy' },
  overcast: { label: 'Overcast', icon: 'weather-cloudy' },
  fog: { label: 'Mist', icon: 'weather-fog' },
  drizzle: { label: 'Drizzle', icon: 'weather-partly-rainy' },
  rain: { label: 'Rain', icon: 'weather-rainy' },
  heavy_rain: { label: 'Heavy rain', icon: 'weather-pouring' },
  snow: { label: 'Snow', icon: 'weather-snowy' },
  thunderstorm: { label: 'Thunderstorm', icon: 'weather-lightning-rainy' },
};

function formatReading(value: number | null, unit: string): string {
  return value === null ? '–' : `${Math.round(value)}${unit}`;
}

function ForecastTile({ day, isToday }: { day: Weather['forecast'][number]; isToday: boolean }) {
  return (
    <Column gap="xs" accessible style={[styles.tile, isToday && styles.todayTile]}>
      <AppText variant="label" color={isToday ? COLORS.primary : COLORS.textSecondary}>
        {isToday ? 'Today' : formatDate(day.date, 'ccc d')}
      </AppText>
      <AppText variant="strong">
        {formatReading(day.maxC, '°')} / {formatReading(day.minC, '°')}
      </AppText>
      <AppText variant="caption">Rain {formatReading(day.chanceOfRain, '%')}</AppText>
    </Column>
  );
}

/** Returns the stored weather, and refreshes it while it is stale and `isNeeded`. */
function useWeather(now: number, isNeeded: boolean) {
  const weather = useTrailStore((state) => state.weather);
  const isOffline = useIsOffline();
  const isStale = isWeatherStale(weather, now);
  // The refreshed cache document arrives through its listener.
  const refresh = useOperationQuery('refreshWeather', isNeeded && isStale && !isOffline ? {} : null);
  useInterval(refresh.refetch, REFRESH_RETRY_MS);
  return { weather, isStale, isFetching: refresh.isFetching };
}

export function DayForecastRow({ date }: { date: string }) {
  const now = useNow();
  const { weather } = useWeather(now, toEpochMs(date) - now < FORECAST_RANGE_MS);
  const day = weather?.forecast.find((forecast) => forecast.date === date);
  if (!weather || !day) return null;
  return (
    <ListRow
      icon="weather-partly-cloudy"
      title="Forecast for your day"
      description={`${formatReading(day.minC, '°')} to ${formatReading(day.maxC, '°C')} · Rain ${formatReading(day.chanceOfRain, '%')}\nUpdated ${formatAge(weather.fetchedAt, now)}. ${weather.credit}`}
    />
  );
}

export function WeatherPanel({ now }: { now: number }) {
  const { weather, isStale, isFetching } = useWeather(now, true);
  if (!weather)
    return isFetching ? (
      <Skeleton cardCount={1} />
    ) : (
      <Banner tone="neutral" icon="cloud-off-outline" message="The weather is not available right now." />
    );

  const { label, icon } = CONDITIONS[weather.condition];
  return (
    <Card>
      <Row isSpread>
        <Column gap="none" isFlexible>
          <AppText variant="display" isScaleLimited>
            {formatReading(weather.tempC, '°C')}
          </AppText>
          <AppText variant="strong" color={COLORS.primary}>
            {label}
          </AppText>
        </Column>
        <Icon name={icon} size={72} />
      </Row>
      <AppText variant="caption">
        Wind {formatReading(weather.windKph, ' km/h')} · Rain {weather.precipMm ?? '–'} mm
      </AppText>
      <Row canWrap>
        {weather.forecast.map((day) => (
          <ForecastTile key={day.date} day={day} isToday={day.date === toTrailDate(now)} />
        ))}
      </Row>
      <AppText variant="caption" color={isStale ? TONES.warning.text : undefined}>
        Updated {formatAge(weather.fetchedAt, now)} ({formatDateTime(weather.fetchedAt)})
        {isStale ? '. It may have changed.' : ''}
      </AppText>
      <AppText variant="tiny" color={COLORS.textSecondary}>
        {weather.credit}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: COLORS.surfaceMuted,
    backgroundColor: COLORS.surfaceMuted,
  },
  todayTile: { borderColor: COLORS.primary, backgroundColor: COLORS.surface },
});
