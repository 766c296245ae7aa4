import { Text, type TextProps } from 'react-native';
import { COLORS } from '@/constants/colors';
import { FIXED_MAX_FONT_SCALE, TYPOGRAPHY } from '@/constants/layout';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: string;
  isCentered?: boolean;
  /** Limits the system font scale to FIXED_MAX_FONT_SCALE. */
  isScaleLimited?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  isScaleLimited,
  style,
  ...textProps
}: AppTextProps) {
  const defaultColor = variant === 'caption' ? COLORS.textSecondary : COLORS.text;
  return (
    <Text
      {...textProps}
      {...(isScaleLimited && { maxFontSizeMultiplier: FIXED_MAX_FONT_SCALE, testID: 'scale-limited-text' })}
      style={[
        TYPOGRAPHY[variant],
        { color: color ?? defaultColor, flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
