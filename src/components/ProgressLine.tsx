import { StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/colors';

export function ProgressLine({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: COLORS.border },
  fill: { height: 6, backgroundColor: COLORS.primary },
});
