import { StyleSheet } from 'react-native';
import { type Tone, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

export interface StatusStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function StatusChip({ label, tone, icon }: StatusStyle) {
  const { text, tint } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: tint }]}>
      <Icon name={icon} size={14} color={text} />
      <AppText variant="chip" color={text}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
