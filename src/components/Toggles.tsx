import { COLORS } from '@/constants/colors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, description, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
        <Column gap="none" isFlexible>
          <AppText variant={description ? 'strong' : 'body'}>{label}</AppText>
          {description ? <AppText variant="caption">{description}</AppText> : null}
        </Column>
      </Row>
    </Touchable>
  );
}

/** The whole row is the control, because a platform switch alone is smaller than 44 points. */
export function SwitchRow({ label, description, value, onChange }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Column gap="none" isFlexible>
          <AppText variant="strong">{label}</AppText>
          {description ? <AppText variant="caption">{description}</AppText> : null}
        </Column>
        <Icon
          name={value ? 'toggle-switch' : 'toggle-switch-off'}
          size={52}
          color={value ? COLORS.primary : COLORS.controlBorder}
        />
      </Row>
    </Touchable>
  );
}
