/** The contract of TimeField.tsx and TimeField.web.tsx. */
export interface TimeFieldProps {
  label: string;
  /** Text that `parseTime` reads. */
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}
