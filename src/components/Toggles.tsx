import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Checkbox as PaperCheckbox, Switch } from 'react-native-paper';
import { AppText } from './AppText';
import { Column, Row } from './Layout';
import { PAPER_THEME } from './paperTheme';
import { Touchable } from './Touchable';

// The whole row is the control, because Paper's own are smaller than 44 points. They only show its state.
const INDICATOR_PROPS = { 'aria-hidden': true, inert: true, style: { pointerEvents: 'none' } } as const;

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function ToggleRow({
  role,
  label,
  description,
  value,
  onChange,
  children,
}: PropsWithChildren<ToggleProps & { role: 'checkbox' | 'switch' }>) {
  const indicator = <View {...INDICATOR_PROPS}>{children}</View>;
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row>
        {role === 'checkbox' && indicator}
        <Column gap="none" isFlexible>
          <AppText variant={description ? 'strong' : 'body'}>{label}</AppText>
          {description ? <AppText variant="caption">{description}</AppText> : null}
        </Column>
        {role === 'switch' && indicator}
      </Row>
    </Touchable>
  );
}

export function Checkbox(props: ToggleProps) {
  return (
    <ToggleRow {...props} role="checkbox">
      <PaperCheckbox.Android theme={PAPER_THEME} status={props.value ? 'checked' : 'unchecked'} />
    </ToggleRow>
  );
}

export function SwitchRow(props: ToggleProps) {
  return (
    <ToggleRow {...props} role="switch">
      <Switch theme={PAPER_THEME} value={props.value} />
    </ToggleRow>
  );
}
