import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { IconDisc, type IconName } from './Icon';
import { Column, Row } from './Layout';

interface Fact {
  icon?: IconName;
  value: string | number;
  label: string;
}

/** Statistics in columns, which wrap when the text is large. */
export function Facts({ facts }: { facts: readonly Fact[] }) {
  return (
    <Row canWrap style={styles.row}>
      {facts.map(({ icon, value, label }) => (
        <Column
          key={label}
          gap="none"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.fact}
        >
          {icon && <IconDisc name={icon} />}
          <AppText variant={icon ? 'strong' : 'heading'} isCentered style={icon && styles.valueBelowIcon}>
            {value}
          </AppText>
          <AppText variant="caption" isCentered>
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  fact: { flexGrow: 1, alignItems: 'center' },
  valueBelowIcon: { marginTop: 6 },
});
