import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { Card } from './Layout';

const PULSE_OPTIONS = { duration: 800, useNativeDriver: Platform.OS !== 'web' };
const LINE_WIDTHS = ['55%', '90%', '70%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const steps = [0.3, 1].map((toValue) => Animated.timing(opacity, { ...PULSE_OPTIONS, toValue }));
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity, gap: SPACING.lg }}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ line: { height: 16, borderRadius: 8, backgroundColor: COLORS.border } });
