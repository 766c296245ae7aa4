import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Column style={styles.container}>
      <IconDisc name={icon} tone={tone} size={80} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={COLORS.textSecondary} isCentered>
        {message}
      </AppText>
      {children ? <Column style={styles.actions}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 40, paddingHorizontal: SPACING.lg },
  actions: { width: '100%', maxWidth: 280, marginTop: SPACING.sm },
});
