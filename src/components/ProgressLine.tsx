import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { COLORS } from '@/constants/colors';
import { PAPER_THEME } from './paperTheme';

export function ProgressLine({ label, fraction }: { label: string; fraction: number }) {
  return (
    <View>
      <ProgressBar
        theme={PAPER_THEME}
        aria-label={label}
        animatedValue={Math.min(1, fraction)}
        style={styles.track}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, backgroundColor: COLORS.border } });
