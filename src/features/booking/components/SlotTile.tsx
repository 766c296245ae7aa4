import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { COLORS, TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatTime } from '@/domain/common/time';
import { getRemainingCount, type Slot } from '@/domain/trail';

const LOW_CAPACITY_COUNT = 5;

interface SlotTileProps {
  slot: Slot;
  availability: string;
  isEnabled: boolean;
  isLoading: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function SlotTile({ slot, availability, isEnabled, isLoading, isSelected, onPress }: SlotTileProps) {
  const enabledTone = getRemainingCount(slot) <= LOW_CAPACITY_COUNT ? 'warning' : 'success';
  return (
    <Touchable
      label={`${formatTime(slot.startsAt)}, ${availability}${isSelected ? ', selected' : ''}`}
      disabled={!isEnabled}
      onPress={onPress}
      style={[styles.tile, !isEnabled && styles.disabledTile, isSelected && styles.selectedTile]}
    >
      <Row gap="none">
        <Column gap="none" isFlexible>
          <AppText variant="subheading" color={isEnabled ? COLORS.text : COLORS.textSecondary}>
            {formatTime(slot.startsAt)}
          </AppText>
          <AppText variant="label" color={TONES[isEnabled ? enabledTone : 'neutral'].text}>
            {availability}
          </AppText>
        </Column>
        {isLoading ? (
          <ActivityIndicator color={COLORS.primary} aria-label="Holding places" />
        ) : (
          isEnabled && <Icon name={isSelected ? 'check-circle' : 'chevron-right'} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.surface,
  },
  selectedTile: { backgroundColor: TONES.success.tint },
  disabledTile: { borderColor: COLORS.border, backgroundColor: COLORS.surfaceMuted },
});
