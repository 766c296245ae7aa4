import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { use } from 'react';
import { View } from 'react-native';
import { COLORS, type Tone, TONES } from '@/constants/colors';
import { ShellContext } from './ShellContext';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons are decorative: the adjacent text or the control's label carries the meaning. */
export function Icon({
  name,
  size = 22,
  color = COLORS.primary,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  // The font loads asynchronously in any case, so the first screen does not wait for its module either.
  const { hasStarted } = use(ShellContext);
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {hasStarted && <MaterialCommunityIcons name={name} size={size} color={color} />}
    </View>
  );
}

export function IconDisc({
  name,
  tone = 'success',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { text, tint } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}
