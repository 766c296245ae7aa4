import { NAME_INPUT_PROPS, TextField } from '@/components/TextField';
import {
  type EmergencyContact,
  emergencyContactSchema,
  parseEmergencyContact,
} from '@/domain/common/contactFields';

export const BLANK_EMERGENCY_CONTACT: EmergencyContact = { name: '', phone: '' };

interface EmergencyContactFieldsProps {
  value: EmergencyContact;
  onChange: (value: EmergencyContact) => void;
  shouldShowErrors: boolean;
  personLabel?: string;
  isRequired?: boolean;
}

export function EmergencyContactFields({
  value,
  onChange,
  shouldShowErrors,
  personLabel = 'Contact',
  isRequired,
}: EmergencyContactFieldsProps) {
  const { error } = isRequired ? emergencyContactSchema.safeParse(value) : parseEmergencyContact(value);
  const issues = shouldShowErrors ? error?.issues : undefined;
  const findError = (field: keyof EmergencyContact) =>
    issues?.find((issue) => issue.path[0] === field)?.message;
  return (
    <>
      <TextField
        label={`${personLabel}'s name`}
        {...NAME_INPUT_PROPS}
        autoComplete="off"
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
        errorMessage={findError('name')}
      />
      <TextField
        label={`${personLabel}'s phone`}
        inputMode="tel"
        autoComplete="off"
        value={value.phone}
        onChangeText={(phone) => onChange({ ...value, phone })}
        errorMessage={findError('phone')}
      />
    </>
  );
}
