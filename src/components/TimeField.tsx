import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { formatTime, parseTime, toEpochMs } from '@/domain/common/time';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';
import { FieldError } from './TextField';
import type { TimeFieldProps } from './TimeFieldProps';

const ANY_DATE = '2000-01-01';
const DEFAULT_TIME = '06:00';

/** The system's time picker, in IST whatever the phone's zone. */
export function TimeField({ label, value, onChange, errorMessage }: TimeFieldProps) {
  const time = parseTime(value);
  const epochMs = toEpochMs(ANY_DATE, time ?? DEFAULT_TIME);
  const pickerProps = {
    mode: 'time',
    value: new Date(epochMs),
    timeZoneName: 'Asia/Kolkata',
    onValueChange: (_event: unknown, picked: Date) => onChange(formatTime(picked.getTime(), 'HH:mm')),
  } as const;
  const timeText = time ? formatTime(epochMs) : 'Choose a time';
  // The iOS picker is inline and always shows a time, so it appears only once there is one.
  const openPicker = () =>
    Platform.OS === 'android' ? DateTimePickerAndroid.open(pickerProps) : onChange(DEFAULT_TIME);
  return (
    <Column gap="xs">
      <Row isSpread canWrap>
        <AppText variant="label">{label}</AppText>
        {Platform.OS === 'ios' && time ? (
          <DateTimePicker {...pickerProps} aria-label={label} themeVariant="light" />
        ) : (
          <Button
            label={timeText}
            accessibleLabel={`${label}, ${timeText}`}
            icon="clock-outline"
            variant="outlined"
            isCompact
            onPress={openPicker}
          />
        )}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}
