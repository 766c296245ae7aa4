import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CIRCLE_SIZE = 36;

export interface Step {
  label: string;
  icon: IconName;
}

interface StepperProps {
  steps: readonly Step[];
  currentIndex: number;
  /** Makes the completed steps pressable. */
  onStepPress?: (index: number) => void;
}

export function Stepper({ steps, currentIndex, onStepPress }: StepperProps) {
  function getLineColor(endIndex: number): string {
    if (endIndex === 0 || endIndex === steps.length) return 'transparent';
    return endIndex <= currentIndex ? COLORS.primary : COLORS.border;
  }

  return (
    <View style={styles.row}>
      {steps.map(({ label, icon }, index) => {
        const isReached = index <= currentIndex;
        const isCompleted = index < currentIndex;
        const content = (
          <>
            <View style={styles.track}>
              <View style={[styles.line, { backgroundColor: getLineColor(index) }]} />
              <View style={[styles.circle, isReached && styles.reachedCircle]}>
                <Icon
                  name={isCompleted ? 'check' : icon}
                  size={18}
                  color={isReached ? COLORS.onPrimary : COLORS.textSecondary}
                />
              </View>
              <View style={[styles.line, { backgroundColor: getLineColor(index + 1) }]} />
            </View>
            <AppText
              variant="tiny"
              color={isReached ? COLORS.primary : COLORS.textSecondary}
              isScaleLimited
              isCentered
            >
              {label}
            </AppText>
          </>
        );
        const description = `${label}, step ${index + 1} of ${steps.length}${index === currentIndex ? ', current' : ''}`;
        return isCompleted && onStepPress ? (
          <Touchable
            key={label}
            label={`Back to ${label}`}
            onPress={() => onStepPress(index)}
            style={styles.step}
          >
            {content}
          </Touchable>
        ) : (
          <View key={label} accessible role="group" aria-label={description} style={styles.step}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  // Steps have equal widths unless a large font makes a label wider than the track.
  step: { flexGrow: 1, gap: SPACING.xs, justifyContent: 'flex-start' },
  track: { minWidth: 62, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reachedCircle: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
