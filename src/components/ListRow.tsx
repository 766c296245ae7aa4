import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Tone } from '@/constants/colors';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  onPress?: () => void;
  /** Replaces the chevron. It is outside the row's own touch target. */
  trailing?: ReactNode;
}

export function ListRow({ icon, tone, title, description, onPress, trailing }: ListRowProps) {
  const content = (
    <Row gap="md">
      <IconDisc name={icon} tone={tone} />
      <Column gap="none" isFlexible>
        <AppText variant="strong">{title}</AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </Column>
      {onPress && !trailing && <Icon name="chevron-right" color={COLORS.textSecondary} />}
    </Row>
  );
  return (
    <Row>
      {onPress ? (
        <Touchable
          label={description ? `${title}, ${description}` : title}
          onPress={onPress}
          style={styles.fill}
        >
          {content}
        </Touchable>
      ) : (
        <Column isFlexible>{content}</Column>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
