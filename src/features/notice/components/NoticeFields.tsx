import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ChoiceGroup, toOptions } from '@/components/Choices';
import { DateTimeField } from '@/components/DateFields';
import { Card } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { SEVERITY_LABELS } from '@/domain/alert';
import { toTrailDate } from '@/domain/common/time';
import {
  applySighting,
  NOTICE_TYPE_LABELS,
  type NoticeContent,
  type NoticeType,
  type Sighting,
} from '@/domain/notice';
import { FIELD_GUIDE, SPECIES } from '@/domain/trail';
import { applyStart, createSighting, listEndPresets, listStartPresets } from '../noticeTemplates';
import { SightingFields } from './SightingFields';

const SPECIES_OPTIONS = SPECIES.map((species) => ({ value: species, label: FIELD_GUIDE[species].name }));

interface NoticeFieldsProps {
  value: NoticeContent;
  onChange: (content: NoticeContent) => void;
  /** The time that the presets are relative to. It is constant, so that a selected preset stays selected. */
  openedAt: number;
  /** A notice that closed dates takes its type and period from them. */
  isPeriodFixed: boolean;
  findError: (field: keyof NoticeContent) => string | undefined;
}

export function NoticeFields({ value, onChange, openedAt, isPeriodFixed, findError }: NoticeFieldsProps) {
  const navigation = useNavigation();
  const today = toTrailDate(openedAt);
  const { sighting } = value;
  // Restored if the type changes back to wildlife.
  const [lastSighting, setLastSighting] = useState<Sighting | null>(null);

  function selectType(type: NoticeType): void {
    setLastSighting(sighting ?? lastSighting);
    onChange(
      applySighting(
        { ...value, type },
        type === 'wildlife' ? (sighting ?? lastSighting ?? createSighting('elephant')) : null,
      ),
    );
  }

  return (
    <>
      {!isPeriodFixed && (
        <ChoiceGroup
          label="Type"
          options={toOptions(NOTICE_TYPE_LABELS)}
          value={value.type}
          onChange={selectType}
        />
      )}
      {!isPeriodFixed && value.type === 'closure' && (
        <Banner
          tone="warning"
          title="A closure notice alone stops no sales"
          message="To stop sales and refund everyone, close the dates. That publishes its own notice."
        >
          <Button label="Close dates" isCompact onPress={() => navigation.navigate('CloseDates')} />
        </Banner>
      )}
      <ChoiceGroup
        label="Severity"
        options={toOptions(SEVERITY_LABELS)}
        value={value.severity}
        onChange={(severity) => onChange({ ...value, severity })}
      />
      {sighting && (
        <Card>
          <SightingFields
            value={sighting}
            onChange={(edited) => onChange(applySighting(value, edited))}
            locationError={findError('sighting')}
          />
          <ChoiceGroup
            label="Species"
            options={SPECIES_OPTIONS}
            value={sighting.species}
            onChange={(species) => onChange(applySighting(value, { ...sighting, species }))}
          />
        </Card>
      )}
      <TextField
        label="Title"
        value={value.title}
        onChangeText={(title) => onChange({ ...value, title })}
        errorMessage={findError('title')}
      />
      <TextField
        label="Details (optional)"
        multiline
        value={value.body}
        onChangeText={(body) => onChange({ ...value, body })}
        errorMessage={findError('body')}
      />
      <TextField
        label="What to do"
        hint="One step on each line."
        multiline
        numberOfLines={5}
        value={value.advice}
        onChangeText={(advice) => onChange({ ...value, advice })}
        errorMessage={findError('advice')}
      />
      {!isPeriodFixed && (
        <>
          <DateTimeField
            label="Starts"
            minDate={today}
            presets={listStartPresets(openedAt)}
            defaultValue={openedAt}
            value={value.startsAt}
            onChange={(startsAt) => onChange(applyStart(value, startsAt, openedAt))}
          />
          <DateTimeField
            label="Ends"
            minDate={today}
            presets={listEndPresets(value.startsAt, openedAt)}
            defaultValue={Math.max(value.startsAt, openedAt)}
            value={value.endsAt}
            onChange={(endsAt) => onChange({ ...value, endsAt })}
            errorMessage={findError('endsAt')}
          />
        </>
      )}
    </>
  );
}
