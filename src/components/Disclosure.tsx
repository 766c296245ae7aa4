import { type PropsWithChildren, useState } from 'react';
import { COLORS } from '@/constants/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

export function Disclosure({ title, icon, children }: PropsWithChildren<{ title: string; icon: IconName }>) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="sm">
      <Touchable label={title} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md">
          <Icon name={icon} />
          <Column isFlexible>
            <AppText variant="strong">{title}</AppText>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={COLORS.textSecondary} />
        </Row>
      </Touchable>
      {isExpanded && <Column>{children}</Column>}
    </Column>
  );
}
