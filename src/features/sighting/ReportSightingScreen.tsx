import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { Row } from '@/components/Layout';
import type { RouteProps } from '@/components/RouteProps';
import { Screen } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { PALETTE } from '@/constants/palette';
import { useRole } from '@/core/account';
import { queueReport } from '@/core/notice';
import { usePositionStore } from '@/core/sos';
import { useTrailStore } from '@/core/trail';
import { pickFields } from '@/domain/common/objects';
import { isFutureSighting, type Sighting, sightingSchema } from '@/domain/notice';
import { describeLocation, FIELD_GUIDE, findFixProblem, type Species, SPECIES } from '@/domain/trail';
import { createSighting, SightingFields } from '@/features/notice';
import { AnimalDrawing } from '@/features/trail';
import { getNow } from '@/lib/device/clockStore';
import { useAction } from '@/lib/hooks/useAction';
import { useNow } from '@/lib/hooks/useNow';
import { OwnReports } from './OwnReports';

const TITLE = 'Report an animal';

function SpeciesPicker({
  value,
  onChange,
}: {
  value: Species | undefined;
  onChange: (species: Species) => void;
}) {
  return (
    <Row canWrap role="radiogroup" aria-label="Species" style={styles.grid}>
      {SPECIES.map((species) => (
        <Touchable
          key={species}
          role="radio"
          label={FIELD_GUIDE[species].name}
          aria-checked={species === value}
          onPress={() => onChange(species)}
          style={[styles.tile, species === value && styles.selectedTile]}
        >
          <AnimalDrawing topic={species} width={60} />
          <AppText variant="chip" isCentered isScaleLimited>
            {FIELD_GUIDE[species].name}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

/** Returns the walker's place, if the fix is good. A checker passes on a guide's word from elsewhere, and gets none. */
function useOwnPlace(): Pick<Sighting, 'coordinates' | 'locationName'> | null {
  const now = useNow();
  const isTrekker = useRole() === 'trekker';
  const landmarks = useTrailStore((state) => state.trek?.landmarks);
  const [position] = useState(usePositionStore.getState().position);
  if (!isTrekker || !position || findFixProblem(position, now)) return null;
  const coordinates = pickFields(position, ['lat', 'lon']);
  return { coordinates, locationName: describeLocation(landmarks ?? [], coordinates) };
}

export function ReportSightingScreen({ navigation }: RouteProps) {
  const ownPlace = useOwnPlace();
  const [species, setSpecies] = useState<Species>();
  const [details, setDetails] = useState(() => ({ ...createSighting('other'), ...ownPlace }));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const sending = useAction(queueReport);
  const validation = sightingSchema.safeParse({ ...details, species });

  function submitForm(): void {
    setIsSubmitted(true);
    if (validation.success && !isFutureSighting(validation.data, getNow())) sending.run(validation.data);
  }

  if (sending.isSuccess) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <Banner
          tone="success"
          title="Thank you"
          message="The trail office decides what to publish. A report does not call for help: use SOS for that."
        />
        <OwnReports />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      submitLabel="Send report"
      onSubmit={submitForm}
      isDirty={species !== undefined}
      hasFieldErrors={isSubmitted && !validation.success}
      disabledReason={species ? null : 'Choose the animal'}
      status={sending}
    >
      <SpeciesPicker value={species} onChange={setSpecies} />
      <SightingFields
        value={details}
        onChange={setDetails}
        locationError={isSubmitted ? validation.error?.issues[0]?.message : undefined}
      />
      <OwnReports />
    </FormScreen>
  );
}

export function ReportSightingButton() {
  const navigation = useNavigation();
  return (
    <Button
      label={TITLE}
      icon="paw"
      variant="outlined"
      onPress={() => navigation.navigate('ReportSighting')}
    />
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth: 2,
    borderColor: COLORS.border,
  },
  selectedTile: { borderColor: COLORS.primary, backgroundColor: PALETTE.green200 },
});
