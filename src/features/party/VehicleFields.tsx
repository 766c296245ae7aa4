import { ChoiceGroup, toOptions } from '@/components/Choices';
import { CODE_INPUT_PROPS, TextField } from '@/components/TextField';
import { type Vehicle, VEHICLE_TYPE_LABELS, vehicleSchema } from '@/domain/party';

type VehicleValues = Omit<Vehicle, 'id'>;

interface VehicleFieldsProps {
  value: VehicleValues;
  onChange: (value: VehicleValues) => void;
  shouldShowError: boolean;
}

export function VehicleFields({ value, onChange, shouldShowError }: VehicleFieldsProps) {
  const issue = shouldShowError
    ? vehicleSchema.shape.regNumber.safeParse(value.regNumber).error?.issues[0]
    : undefined;
  return (
    <>
      <TextField
        label="Registration number"
        {...CODE_INPUT_PROPS}
        value={value.regNumber}
        onChangeText={(regNumber) => onChange({ ...value, regNumber })}
        errorMessage={issue?.message}
        hint="For example, KL 06 AB 1234"
      />
      <ChoiceGroup
        label="Vehicle type"
        options={toOptions(VEHICLE_TYPE_LABELS)}
        value={value.type}
        onChange={(type) => onChange({ ...value, type })}
      />
    </>
  );
}
