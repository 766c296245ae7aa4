import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { FieldError } from './TextField';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  accessibleLabel?: string;
}

export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ChoiceGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  /** For labels of one or two characters. */
  isDense?: boolean;
  selectedColor?: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  errorMessage?: string;
}

/** A single choice, shown as pills. */
export function ChoiceGroup<Value>({
  label,
  isLabelHidden,
  isDense,
  selectedColor = COLORS.primary,
  options,
  value,
  onChange,
  errorMessage,
}: ChoiceGroupProps<Value>) {
  return (
    <Column gap="xs">
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <Row canWrap style={isDense && styles.denseRow} role="radiogroup" aria-label={label}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role="radio"
              label={option.accessibleLabel ?? option.label}
              accessibilityHint={label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.pill,
                isDense && styles.densePill,
                isSelected && { borderColor: selectedColor, backgroundColor: selectedColor },
              ]}
            >
              <AppText variant="label" color={isSelected ? COLORS.onPrimary : COLORS.text} isCentered>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={errorMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surfaceMuted,
  },
  // Seven targets of 44 points must fit a screen that is 360 wide.
  denseRow: { columnGap: 3 },
  densePill: { paddingHorizontal: SPACING.xs },
});
