import { formatTime, parseTime, toEpochMs } from '@/domain/common/time';
import { TextField } from './TextField';
import type { TimeFieldProps } from './TimeFieldProps';

const ANY_DATE = '2000-01-01';

/** Shows how the typed time is read, since "2.30" could mean the morning or the afternoon. */
export function TimeField({ onChange, ...fieldProps }: TimeFieldProps) {
  const time = parseTime(fieldProps.value);
  return (
    <TextField
      {...fieldProps}
      onChangeText={onChange}
      hint={time ? `Read as ${formatTime(toEpochMs(ANY_DATE, time))}` : 'For example, 6:30 am'}
    />
  );
}
