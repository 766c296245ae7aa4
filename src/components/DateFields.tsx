import { useState } from 'react';
import {
  addDays,
  countDates,
  formatDate,
  formatFullDateTime,
  formatTime,
  listDates,
  parseTime,
  toEpochMs,
  toTrailDate,
} from '@/domain/common/time';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Calendar } from './Calendar';
import { ChoiceGroup, type Option } from './Choices';
import { Card, Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { TimeField } from './TimeField';

const DAYS_PER_PAGE = 28;
const CUSTOM_VALUE = -1;

interface DateFieldProps {
  minDate: string;
  value: string;
  onChange: (date: string) => void;
}

function PagedCalendar({ minDate, value, onChange }: DateFieldProps) {
  const [pageIndex, setPageIndex] = useState(
    Math.max(0, Math.floor((countDates(minDate, value) - 1) / DAYS_PER_PAGE)),
  );
  return (
    <Calendar
      dates={listDates(addDays(minDate, pageIndex * DAYS_PER_PAGE), DAYS_PER_PAGE)}
      selectedDate={value}
      onSelect={onChange}
      headerAction={
        <Row>
          <IconButton
            icon="chevron-left"
            label="Earlier dates"
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <IconButton icon="chevron-right" label="Later dates" onPress={() => setPageIndex(pageIndex + 1)} />
        </Row>
      }
    />
  );
}

export function DateField({ label, onChange, ...calendarProps }: DateFieldProps & { label: string }) {
  const [isOpen, setIsOpen] = useState(false);
  function selectDate(date: string): void {
    onChange(date);
    setIsOpen(false);
  }
  return (
    <Card>
      <ListRow
        icon="calendar"
        title={label}
        description={formatDate(calendarProps.value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <PagedCalendar {...calendarProps} onChange={selectDate} />
        </Sheet>
      )}
    </Card>
  );
}

interface DateTimeFieldProps {
  label: string;
  minDate: string;
  presets: readonly Option<number>[];
  /** Where the picker starts when a preset is selected. */
  defaultValue: number;
  value: number;
  onChange: (epochMs: number) => void;
  errorMessage?: string;
}

export function DateTimeField({
  label,
  minDate,
  presets,
  defaultValue,
  value,
  onChange,
  errorMessage,
}: DateTimeFieldProps) {
  const [picker, setPicker] = useState<{ date: string; timeText: string } | null>(null);
  const isCustom = !presets.some((preset) => preset.value === value);
  const pickedTime = picker && parseTime(picker.timeText);

  function selectOption(optionValue: number): void {
    const initialValue = isCustom ? value : defaultValue;
    if (optionValue === CUSTOM_VALUE)
      setPicker({ date: toTrailDate(initialValue), timeText: formatTime(initialValue) });
    else onChange(optionValue);
  }

  function applyPicker(): void {
    if (!picker || !pickedTime) return;
    onChange(toEpochMs(picker.date, pickedTime));
    setPicker(null);
  }

  return (
    <Column gap="xs">
      <ChoiceGroup
        label={label}
        options={[...presets, { value: CUSTOM_VALUE, label: 'Pick a time' }]}
        value={isCustom ? CUSTOM_VALUE : value}
        onChange={selectOption}
        errorMessage={errorMessage}
      />
      {isCustom && <AppText variant="caption">{formatFullDateTime(value)}</AppText>}
      {picker && (
        <Sheet title={label} onClose={() => setPicker(null)}>
          <PagedCalendar
            minDate={minDate}
            value={picker.date}
            onChange={(date) => setPicker({ ...picker, date })}
          />
          <TimeField
            label="Time (IST)"
            value={picker.timeText}
            onChange={(timeText) => setPicker({ ...picker, timeText })}
            errorMessage={pickedTime ? undefined : 'Enter a time such as 6:30 am'}
          />
          <Button label="Use this time" isDisabled={!pickedTime} onPress={applyPicker} />
        </Sheet>
      )}
    </Column>
  );
}
