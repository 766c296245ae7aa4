import { ChoiceGroup } from '@/components/Choices';
import { DateTimeField } from '@/components/DateFields';
import { TextField } from '@/components/TextField';
import { COLORS } from '@/constants/colors';
import { useTrailStore } from '@/core/trail';
import type { Coordinates } from '@/domain/common/fields';
import { addDays, toTrailDate } from '@/domain/common/time';
import { applyLocationName, FUTURE_SIGHTING_MESSAGE, isFutureSighting, type Sighting } from '@/domain/notice';
import { decodeRoute, describeLocation, type Landmark, locateOnRoute } from '@/domain/trail';
import { RouteMap } from '@/features/map';
import { useNow } from '@/lib/hooks/useNow';
import { listSeenPresets } from '../noticeTemplates';

const SNAP_DISTANCE_M = 100;
const COUNT_OPTIONS = [
  { value: null, label: 'Not sure' },
  ...[1, 2, 3, 4, 5, 6, 8, 10, 15, 20].map((value) => ({ value, label: String(value) })),
];

interface SightingFieldsProps {
  value: Sighting;
  onChange: (sighting: Sighting) => void;
  locationError?: string;
}

/** The place, number and time of a sighting. */
export function SightingFields({ value, onChange, locationError }: SightingFieldsProps) {
  const now = useNow();
  const trek = useTrailStore((state) => state.trek);
  const landmarks = trek?.landmarks ?? [];

  function selectLandmark({ name, lat, lon }: Landmark): void {
    onChange({ ...value, locationName: name, coordinates: { lat, lon } });
  }

  function selectMapPoint(tappedPoint: Coordinates): void {
    const location = locateOnRoute(decodeRoute(trek?.routePolyline ?? ''), tappedPoint);
    const coordinates = location && location.offsetM <= SNAP_DISTANCE_M ? location.point : tappedPoint;
    const isNameTyped =
      value.locationName !== '' &&
      value.locationName !== (value.coordinates && describeLocation(landmarks, value.coordinates));
    onChange({
      ...value,
      coordinates,
      locationName: isNameTyped ? value.locationName : describeLocation(landmarks, coordinates),
    });
  }

  return (
    <>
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
        hint="Type a place, or tap the map."
        value={value.locationName}
        onChangeText={(locationName) => onChange(applyLocationName(value, locationName, landmarks))}
        errorMessage={locationError}
      />
      <RouteMap
        markers={
          value.coordinates ? [{ ...value.coordinates, label: 'Seen here', color: COLORS.danger }] : []
        }
        onPress={selectMapPoint}
      />
      <ChoiceGroup<number | null>
        label="About how many"
        options={COUNT_OPTIONS}
        value={value.count ?? null}
        onChange={(count) => onChange({ ...value, count })}
      />
      <DateTimeField
        label="Seen"
        minDate={addDays(toTrailDate(now), -6)}
        presets={listSeenPresets(now, value.seenAt)}
        defaultValue={now}
        value={value.seenAt}
        onChange={(seenAt) => onChange({ ...value, seenAt })}
        errorMessage={isFutureSighting(value, now) ? FUTURE_SIGHTING_MESSAGE : undefined}
      />
    </>
  );
}
