import { ChoiceGroup } from '@/components/Choices';
import { DateTimeField } from '@/components/DateFields';
import { Card } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { useTrailStore } from '@/core/trail';
import type { Coordinates } from '@/domain/common/fields';
import { addDays, toTrailDate } from '@/domain/common/time';
import type { Sighting } from '@/domain/notice';
import { decodeRoute, FIELD_GUIDE, findNearestPoint, type Landmark, SPECIES } from '@/domain/trail';
import { RouteMap } from '@/features/map';
import { applyLocationName, listSeenPresets } from '../noticeTemplates';
import { listSightingMarkers } from './NoticeDetails';

const SPECIES_OPTIONS = SPECIES.map((species) => ({ value: species, label: FIELD_GUIDE[species].name }));

interface SightingFieldsProps {
  value: Sighting;
  onChange: (sighting: Sighting) => void;
  now: number;
  locationError?: string;
}

export function SightingFields({ value, onChange, now, locationError }: SightingFieldsProps) {
  const trek = useTrailStore((state) => state.trek);
  const landmarks = trek?.landmarks ?? [];

  function selectLandmark({ name, lat, lon }: Landmark): void {
    onChange({ ...value, locationName: name, coordinates: { lat, lon } });
  }

  function selectRoutePoint(tappedPoint: Coordinates): void {
    const coordinates = findNearestPoint(decodeRoute(trek?.routePolyline ?? ''), tappedPoint) ?? tappedPoint;
    const isNameTyped =
      value.locationName !== '' && !landmarks.some(({ name }) => name === value.locationName);
    const nearestName = findNearestPoint(landmarks, coordinates)?.name ?? 'the trail';
    onChange({ ...value, coordinates, locationName: isNameTyped ? value.locationName : nearestName });
  }

  return (
    <Card>
      {landmarks.length > 0 && (
        <ChoiceGroup
          label="Where"
          options={landmarks.map((landmark) => ({ value: landmark, label: landmark.name }))}
          value={landmarks.find(({ name }) => name === value.locationName)}
          onChange={selectLandmark}
        />
      )}
      <TextField
        label="Place name"
        hint="Type a place, or tap the route."
        value={value.locationName}
        onChangeText={(locationName) => onChange(applyLocationName(value, locationName, landmarks))}
        errorMessage={locationError}
      />
      <RouteMap markers={listSightingMarkers(value)} onPress={selectRoutePoint} />
      <ChoiceGroup
        label="Species"
        options={SPECIES_OPTIONS}
        value={value.species}
        onChange={(species) => onChange({ ...value, species })}
      />
      <DateTimeField
        label="Seen"
        minDate={addDays(toTrailDate(now), -6)}
        presets={listSeenPresets(now)}
        defaultValue={now}
        value={value.seenAt}
        onChange={(seenAt) => onChange({ ...value, seenAt })}
      />
    </Card>
  );
}
