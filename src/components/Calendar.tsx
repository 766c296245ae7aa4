import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatDate, getWeekdayIndex } from '@/domain/common/time';
import { AppText } from './AppText';
import { Card, Row } from './Layout';
import { Touchable } from './Touchable';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const GRID_TEXT_PROPS = { isScaleLimited: true, isCentered: true };

export interface DayStatus {
  caption?: string;
  isUnavailable?: boolean;
  hasNotice?: boolean;
}

interface DayCellProps extends DayStatus {
  date: string;
  isSelected: boolean;
  startsMonth: boolean;
  onPress: () => void;
}

function DayCell({
  date,
  caption,
  isUnavailable,
  hasNotice,
  isSelected,
  startsMonth,
  onPress,
}: DayCellProps) {
  const label = [formatDate(date, 'cccc d LLLL'), caption, hasNotice && 'has a notice']
    .filter(Boolean)
    .join(', ');
  const selectedColor = isUnavailable ? COLORS.textSecondary : COLORS.primary;

  function getTextColor(availableColor: string): string {
    if (isSelected) return COLORS.onPrimary;
    return isUnavailable ? COLORS.textSecondary : availableColor;
  }

  return (
    <Touchable role="radio" label={label} aria-checked={isSelected} onPress={onPress} style={styles.cell}>
      <View
        style={[
          styles.day,
          isUnavailable && styles.unavailableDay,
          isSelected && { backgroundColor: selectedColor },
        ]}
      >
        {startsMonth && (
          <AppText
            {...GRID_TEXT_PROPS}
            variant="tiny"
            color={getTextColor(COLORS.primary)}
            style={styles.month}
          >
            {formatDate(date, 'LLL')}
          </AppText>
        )}
        <AppText
          {...GRID_TEXT_PROPS}
          variant={isUnavailable ? 'body' : 'strong'}
          color={getTextColor(COLORS.text)}
          style={styles.dayNumber}
        >
          {formatDate(date, 'd')}
        </AppText>
        {caption ? (
          <AppText {...GRID_TEXT_PROPS} variant="tiny" color={getTextColor(TONES.warning.text)}>
            {caption}
          </AppText>
        ) : null}
        {hasNotice && (
          <View style={[styles.noticeDot, isSelected && { backgroundColor: COLORS.onPrimary }]} />
        )}
      </View>
    </Touchable>
  );
}

interface CalendarProps {
  /** Replaces the names of the months. */
  title?: string;
  /** Consecutive dates. They continue across month boundaries. */
  dates: readonly string[];
  selectedDate: string;
  onSelect: (date: string) => void;
  getDayStatus?: (date: string) => DayStatus;
  headerAction?: ReactNode;
}

export function Calendar({
  title,
  dates,
  selectedDate,
  onSelect,
  getDayStatus,
  headerAction,
}: CalendarProps) {
  const monthNames = [...new Set(dates.map((date) => formatDate(date, 'LLLL')))];
  const leadingCellCount = dates[0] ? getWeekdayIndex(dates[0]) : 0;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / WEEKDAYS.length);

  return (
    <Card gap="sm" style={styles.card}>
      <Row isSpread canWrap style={styles.header}>
        <AppText variant="strong">{title ?? monthNames.join(' – ')}</AppText>
        {headerAction}
      </Row>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            {...GRID_TEXT_PROPS}
            variant="tiny"
            color={COLORS.textSecondary}
            style={styles.cell}
          >
            {weekday}
          </AppText>
        ))}
      </View>
      <View role="radiogroup" aria-label="Date">
        {Array.from({ length: weekCount }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {WEEKDAYS.map((weekday, dayIndex) => {
              const date = dates[weekIndex * WEEKDAYS.length + dayIndex - leadingCellCount];
              if (!date) return <View key={weekday} style={styles.cell} />;
              return (
                <DayCell
                  key={weekday}
                  {...getDayStatus?.(date)}
                  date={date}
                  isSelected={date === selectedDate}
                  startsMonth={monthNames.length > 1 && (date === dates[0] || date.endsWith('-01'))}
                  onPress={() => onSelect(date)}
                />
              );
            })}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingTop: SPACING.md },
  header: { paddingHorizontal: SPACING.md },
  week: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
  day: {
    flexGrow: 1,
    margin: 1,
    paddingVertical: 2,
    borderRadius: RADII.input,
    justifyContent: 'center',
  },
  month: { fontWeight: '700', textTransform: 'uppercase' },
  dayNumber: { lineHeight: 22 },
  unavailableDay: { backgroundColor: COLORS.surfaceMuted },
  noticeDot: {
    position: 'absolute',
    top: 6,
    right: 5,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: TONES.warning.text,
  },
});
