import { NAME_INPUT_PROPS, TextField } from '@/components/TextField';
import { type EmergencyContact, parseEmergencyContact } from '@/domain/common/contactFields';

export const BLANK_EMERGENCY_CONTACT: EmergencyContact = { name: '', phone: '' };

interface EmergencyContactFieldsProps {
  value: EmergencyContact;
  onChange: (value: EmergencyContact) => void;
  shouldShowErrors: boolean;
}

export function EmergencyContactFields({ value, onChange, shouldShowErrors }: EmergencyContactFieldsProps) {
  const issues = shouldShowErrors ? parseEmergencyContact(value).error?.issues : undefined;
  const findError = (field: keyof EmergencyContact) =>
    issues?.find((issue) => issue.path[0] === field)?.message;
  return (
    <>
      <TextField
        label="Contact's name"
        {...NAME_INPUT_PROPS}
        autoComplete="off"
        value={value.name}
        onChangeText={(name) => onChange({ ...value, name })}
        errorMessage={findError('name')}
      />
      <TextField
        label="Contact's phone"
        inputMode="tel"
        autoComplete="off"
        value={value.phone}
        onChangeText={(phone) => onChange({ ...value, phone })}
        errorMessage={findError('phone')}
      />
    </>
  );
}
