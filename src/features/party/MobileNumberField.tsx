import { TextField } from '@/components/TextField';
import { parseOptionalMobileNumber } from '@/domain/common/contactFields';

interface MobileNumberFieldProps {
  value: string;
  onChange: (value: string) => void;
  shouldShowError: boolean;
}

export function MobileNumberField({ value, onChange, shouldShowError }: MobileNumberFieldProps) {
  return (
    <TextField
      label="Mobile number for the day"
      inputMode="tel"
      autoComplete="tel"
      value={value}
      onChangeText={onChange}
      errorMessage={shouldShowError ? parseOptionalMobileNumber(value).error?.issues[0]?.message : undefined}
      hint="Your account has only an e-mail address. Without a number, rescuers cannot call you."
    />
  );
}
