import type { Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column } from './Layout';
import { PAPER_THEME } from './paperTheme';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  errorMessage?: string;
  hint?: string;
  ref?: Ref<NativeTextInput>;
}

/** Input settings for identifiers, which autocorrect would damage. */
export const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;
export const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'name',
} as const;
export const CONTACT_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  inputMode: 'email',
} as const;

export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  return message ? (
    <AppText variant="caption" role="alert" color={COLORS.danger}>
      {message}
    </AppText>
  ) : null;
}

export function TextField({ label, errorMessage, hint, multiline, ...inputProps }: TextFieldProps) {
  return (
    <Column gap="xs">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <TextInput
        {...inputProps}
        theme={PAPER_THEME}
        mode="outlined"
        aria-label={label}
        accessibilityHint={errorMessage ?? hint}
        error={Boolean(errorMessage)}
        multiline={multiline}
        outlineStyle={styles.outline}
        contentStyle={multiline && styles.multilineContent}
        style={styles.input}
      />
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: COLORS.surface },
  outline: { borderRadius: RADII.input },
  multilineContent: { minHeight: 96, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
