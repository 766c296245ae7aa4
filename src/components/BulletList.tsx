import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/colors';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

export function BulletList({ items }: { items: readonly string[] }) {
  return (
    <Column gap="sm">
      {items.map((item, index) => (
        <Row key={index} style={styles.item}>
          <AppText aria-hidden color={COLORS.primary} style={styles.bullet}>
            •
          </AppText>
          <AppText>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0, fontWeight: '700' },
});
