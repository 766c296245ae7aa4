import { type FieldValues, useWatch } from 'react-hook-form';
import { type FieldBinding, FormTextField } from '@/components/FormFields';
import { formatTime, parseTime, toEpochMs } from '@/domain/common/time';

const ANY_DATE = '2000-01-01';

/** Shows how the typed time is read, since "2.30" could mean the morning or the afternoon. */
export function StartTimeField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const time = parseTime(String(useWatch(binding)));
  const hint = time ? `Starts at ${formatTime(toEpochMs(ANY_DATE, time))}` : 'For example, 6:30 am';
  return <FormTextField {...binding} label="Start time" hint={hint} />;
}
