import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon, type IconName } from '@/components/Icon';
import { Card, Column, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Skeleton } from '@/components/Skeleton';
import { StatusChip, type StatusStyle } from '@/components/StatusChip';
import { Touchable } from '@/components/Touchable';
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
import {
  getWeatherRisk,
  isWeatherStale,
  type Weather,
  type WeatherCondition,
  type WeatherRisk,
} from '@/domain/trail';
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

const UNKNOWN_CONDITION = { label: '', icon: 'thermometer' } as const;

const RISK_STYLES: Record<WeatherRisk, StatusStyle> = {
  low: { label: 'Fair for walking', tone: 'success', icon: 'check-circle-outline' },
  moderate: { label: 'Take care', tone: 'warning', icon: 'alert-outline' },
  high: { label: 'Dangerous on the ridge', tone: 'danger', icon: 'alert-octagon' },
};

function getConditionStyle(condition: WeatherCondition | null | undefined) {
  return condition ? CONDITIONS[condition] : UNKNOWN_CONDITION;
}

/** Shows the highest risk of `days`. */
function RiskPill({ days }: { days: Parameters<typeof getWeatherRisk>[0][] }) {
  const risk = (['high', 'moderate', 'low'] as const).find((level) =>
    days.map(getWeatherRisk).includes(level),
  );
  return risk && <StatusChip {...RISK_STYLES[risk]} />;
}

function WeatherCredit({ weather: { credit, creditUrl } }: { weather: Weather }) {
  const text = (
    <AppText variant="tiny" color={COLORS.textSecondary} style={Boolean(creditUrl) && styles.link}>
      {credit}
    </AppText>
  );
  return creditUrl ? (
    <Touchable role="link" label={credit} onPress={() => openURL(creditUrl)}>
      {text}
    </Touchable>
  ) : (
    text
  );
}

function formatReading(value: number | null, unit: string): string {
  return value === null ? '–' : `${Math.round(value)}${unit}`;
}

function ForecastTile({ day, isToday }: { day: Weather['forecast'][number]; isToday: boolean }) {
  const { label, icon } = getConditionStyle(day.condition);
  return (
    <Column gap="xs" accessible style={[styles.tile, isToday && styles.todayTile]}>
      <AppText variant="label" color={isToday ? COLORS.primary : COLORS.textSecondary}>
        {isToday ? 'Today' : formatDate(day.date, 'ccc d')}
      </AppText>
      <Icon name={icon} size={28} color={TONES[RISK_STYLES[getWeatherRisk(day) ?? 'low'].tone].text} />
      <AppText variant="tiny">{label}</AppText>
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
  const { label, icon } = getConditionStyle(day.condition);
  const readings = [
    label,
    `${formatReading(day.minC, '°')} to ${formatReading(day.maxC, '°C')}`,
    `Rain ${formatReading(day.chanceOfRain, '%')}`,
  ];
  return (
    <Column gap="xs">
      <ListRow
        icon={icon}
        title="Forecast for your day"
        description={`${readings.filter(Boolean).join(' · ')}\nUpdated ${formatAge(weather.fetchedAt, now)}`}
      />
      <Row isSpread canWrap>
        <Column>
          <RiskPill days={[day]} />
        </Column>
        <WeatherCredit weather={weather} />
      </Row>
    </Column>
  );
}

export function WeatherPanel({ now }: { now: number }) {
  const { weather, isStale, isFetching } = useWeather(now, true);
  const today = toTrailDate(now);
  const days = weather?.forecast.filter(({ date }) => date >= today) ?? [];
  if (!weather || days.length === 0)
    return isFetching ? (
      <Skeleton cardCount={1} />
    ) : (
      <Banner tone="neutral" icon="cloud-off-outline" message="The weather is not available right now." />
    );

  const { label, icon } = getConditionStyle(weather.condition);
  const isFromToday = toTrailDate(weather.fetchedAt) === today;
  return (
    <Card>
      <RiskPill
        days={[
          ...days.filter(({ date }) => date === today),
          ...(isStale ? [] : [{ ...weather, chanceOfRain: null }]),
        ]}
      />
      {isFromToday && (
        <>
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
        </>
      )}
      <Row canWrap>
        {days.map((day) => (
          <ForecastTile key={day.date} day={day} isToday={day.date === today} />
        ))}
      </Row>
      <AppText variant="caption" color={isStale ? TONES.warning.text : undefined}>
        Updated {formatAge(weather.fetchedAt, now)} ({formatDateTime(weather.fetchedAt)})
        {isStale ? '. It may have changed.' : ''}
      </AppText>
      <WeatherCredit weather={weather} />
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
  link: { textDecorationLine: 'underline' },
  todayTile: { borderColor: COLORS.primary, backgroundColor: COLORS.surface },
});
