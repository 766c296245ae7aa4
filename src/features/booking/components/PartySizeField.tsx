import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/Button';
import { Row } from '@/components/Layout';
import { formatPeople } from '@/domain/common/text';
import { MAX_PARTY_SIZE } from '@/domain/party';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

export function PartySizeField({ value, onChange }: { value: number; onChange: (count: number) => void }) {
  useAnnouncement(formatPeople(value));
  return (
    <Row isSpread canWrap>
      <AppText variant="strong">Party size</AppText>
      <Row gap="none">
        <IconButton
          icon="minus-circle-outline"
          size={30}
          label="Fewer people"
          isDisabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <AppText variant="strong" aria-live="polite" isCentered style={styles.count}>
          {formatPeople(value)}
        </AppText>
        <IconButton
          icon="plus-circle"
          size={30}
          label="More people"
          isDisabled={value >= MAX_PARTY_SIZE}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 80 },
});
