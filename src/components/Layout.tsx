import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { COLORS } from '@/constants/colors';
import { RADII, SHADOWS, SPACING } from '@/constants/layout';
import { AppText } from './AppText';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...viewProps }: StackProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap: gap === 'none' ? 0 : SPACING[gap] }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  canWrap,
  isSpread,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean; isSpread?: boolean }) {
  return (
    <Column
      gap="sm"
      {...stackProps}
      style={[styles.row, canWrap && styles.wrap, isSpread && styles.spread, style]}
    />
  );
}

export function Card({ style, ...stackProps }: StackProps) {
  return <Column {...stackProps} style={[styles.card, style]} />;
}

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <Column style={styles.section}>
      <Row isSpread canWrap>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row isSpread canWrap>
      <AppText color={COLORS.textSecondary}>{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </Row>
  );
}

/** iOS draws a dashed border only when all four sides have one, so the other sides are clipped. */
export function DashedRule() {
  return (
    <View style={styles.ruleClip}>
      <View style={styles.rule} />
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  section: { marginTop: SPACING.sm },
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.card,
  },
  ruleClip: { height: 1, overflow: 'hidden', alignSelf: 'stretch' },
  rule: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.border },
});
