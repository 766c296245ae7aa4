import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the same label occurs several times on a screen. */
  accessibleLabel?: string;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  isCompact?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** Paper's Button and Chip cut their label to one line, which would hide an amount at large font sizes. */
export function Button({
  label,
  onPress,
  accessibleLabel,
  variant = 'filled',
  icon,
  isCompact,
  isDestructive,
  isDisabled,
  isLoading,
}: ButtonProps) {
  const accentColor = isDestructive ? COLORS.danger : COLORS.primary;
  const contentColor = variant === 'filled' ? COLORS.onPrimary : accentColor;
  const variantStyle = {
    filled: { backgroundColor: accentColor },
    outlined: { borderWidth: 1.5, borderColor: accentColor, backgroundColor: COLORS.surface },
    text: { paddingHorizontal: SPACING.sm },
  }[variant];

  return (
    <Touchable
      label={accessibleLabel ?? label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        variantStyle,
        isDisabled && styles.disabled,
      ]}
    >
      {isLoading ? (
        <View aria-hidden>
          <ActivityIndicator color={contentColor} />
        </View>
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={contentColor} />
      )}
      <AppText variant={isCompact ? 'label' : 'strong'} color={contentColor} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  isDisabled?: boolean;
}

/** Not Paper's IconButton, because the first screen has one and must not wait for Paper to load. */
export function IconButton({ icon, label, onPress, color, size = 24, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 54, borderRadius: RADII.card, flexGrow: 1 },
  compact: { borderRadius: RADII.pill },
  iconButton: { alignItems: 'center' },
  disabled: { opacity: 0.5 },
});
