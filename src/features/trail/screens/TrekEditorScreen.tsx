import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AppText } from '@/components/AppText';
import { toOptions } from '@/components/Choices';
import { ConflictButton } from '@/components/ConflictButton';
import { DataView } from '@/components/DataView';
import { FormChoiceGroup, FormTextField } from '@/components/FormFields';
import { FormScreen } from '@/components/FormScreen';
import { Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useLiveDocument, useOperation } from '@/core/server';
import { createNumberSchema } from '@/domain/common/fields';
import { PAISE_PER_RUPEE } from '@/domain/common/money';
import {
  type BuiltRoute,
  DIFFICULTY_LABELS,
  type Landmark,
  type StoredTrek,
  type Trek,
  TREK_ID,
  trekSchema,
} from '@/domain/trail';
import { TrailMap } from '@/features/map';
import { RouteImporter } from '../components/RouteImporter';

const TITLE = 'Trek details';

const rupeesToPaiseSchema = createNumberSchema(z.number('Enter the fare in rupees')).transform(
  (rupees) => rupees * PAISE_PER_RUPEE,
);
const trekFormSchema = trekSchema.extend({
  farePerAdult: rupeesToPaiseSchema.pipe(trekSchema.shape.farePerAdult),
  farePerChild: rupeesToPaiseSchema.pipe(trekSchema.shape.farePerChild),
});

type TrekFormValues = z.input<typeof trekFormSchema>;

function toFormValues(trek: Trek | null): Partial<TrekFormValues> {
  if (trek)
    return {
      ...trek,
      farePerAdult: trek.farePerAdult / PAISE_PER_RUPEE,
      farePerChild: trek.farePerChild / PAISE_PER_RUPEE,
    };
  return {
    ...Object.fromEntries(Object.keys(trekSchema.shape).map((field) => [field, ''])),
    landmarks: [],
    elevationsM: [],
    reportMinutes: 30,
  };
}

function TrekForm({ trek, onReload }: { trek: StoredTrek | null; onReload: () => void }) {
  const [baseVersion] = useState(trek?.version ?? 0);
  const { control, handleSubmit, setValue, formState } = useForm<TrekFormValues, unknown, Trek>({
    resolver: zodResolver(trekFormSchema),
    defaultValues: toFormValues(trek),
  });
  const geography = trekSchema
    .pick({
      routePolyline: true,
      landmarks: true,
      lat: true,
      lon: true,
      routeCredit: true,
      elevationsM: true,
    })
    .safeParse(useWatch({ control })).data;
  const saving = useOperation('saveTrek');

  function applyRoute({ routePolyline, elevationsM, summit }: BuiltRoute, landmarks: Landmark[]): void {
    setValue('routePolyline', routePolyline, { shouldDirty: true });
    setValue('elevationsM', elevationsM);
    setValue('landmarks', landmarks);
    setValue('lat', summit.lat, { shouldValidate: true });
    setValue('lon', summit.lon, { shouldValidate: true });
  }

  return (
    <FormScreen
      title={TITLE}
      submitLabel="Save trek details"
      onSubmit={handleSubmit((input) => saving.run({ ...input, baseVersion }))}
      footer={<ConflictButton error={saving.error} onReload={onReload} />}
      isDirty={formState.isDirty}
      hasFieldErrors={Object.keys(formState.errors).length > 0}
      status={saving}
    >
      <FormTextField control={control} name="name" label="Trek name" />
      <FormTextField control={control} name="summary" label="Description (optional)" multiline />
      <FormChoiceGroup
        control={control}
        name="difficulty"
        label="Difficulty"
        options={toOptions(DIFFICULTY_LABELS)}
      />
      <FormTextField control={control} name="altitudeM" label="Altitude (m)" inputMode="numeric" />
      <FormTextField control={control} name="distanceKm" label="Distance (km)" inputMode="decimal" />
      <FormTextField control={control} name="durationH" label="Duration (h)" inputMode="decimal" />
      <Section title="Fares">
        <FormTextField
          control={control}
          name="farePerAdult"
          label="Adult fare (₹)"
          inputMode="numeric"
          hint="Paid bookings keep the fare that they paid."
        />
        <FormTextField control={control} name="farePerChild" label="Child fare (₹)" inputMode="numeric" />
        <FormTextField
          control={control}
          name="childMaxAge"
          label="Oldest age for the child fare"
          inputMode="numeric"
        />
      </Section>
      <Section title="Before you go">
        <AppText variant="caption">Shown on Explore, on tickets and in reminders. Each is optional.</AppText>
        <FormTextField control={control} name="meetingPoint" label="Meeting point" />
        <FormTextField control={control} name="directions" label="Directions" multiline />
        <FormTextField
          control={control}
          name="reportMinutes"
          label="Minutes to report before the slot"
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="packingList"
          label="What to bring"
          hint="One item on each line."
          multiline
        />
        <FormTextField control={control} name="fareIncludes" label="What the fare includes" />
        <FormTextField control={control} name="helpPhone" label="Help number" inputMode="tel" />
      </Section>
      <Section title="Route">
        {geography?.routePolyline ? <TrailMap geography={geography} hasProfile /> : null}
        <RouteImporter onImport={applyRoute} />
        <FormTextField
          control={control}
          name="lat"
          label="Summit latitude"
          inputMode="decimal"
          hint="The weather is for this point. A GPX file fills it in."
        />
        <FormTextField control={control} name="lon" label="Summit longitude" inputMode="decimal" />
        <FormTextField
          control={control}
          name="routeCredit"
          label="Route credit (optional)"
          hint="Shown below the map."
        />
      </Section>
      <Section title="Operator">
        <FormTextField
          control={control}
          name="operatorName"
          label="Operator name"
          hint="Shown when people pay, and in the privacy notice."
        />
        <FormTextField
          control={control}
          name="privacyContact"
          label="Contact for privacy questions"
          autoCapitalize="none"
        />
      </Section>
    </FormScreen>
  );
}

export function TrekEditorScreen() {
  const trek = useLiveDocument('treks', TREK_ID);
  const [reloadCount, setReloadCount] = useState(0);
  if (trek.data !== undefined)
    return <TrekForm key={reloadCount} trek={trek.data} onReload={() => setReloadCount(reloadCount + 1)} />;
  return (
    <Screen title={TITLE}>
      <DataView source={trek} />
    </Screen>
  );
}
