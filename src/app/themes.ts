import { DefaultTheme } from '@react-navigation/native';
// Paper's Babel plugin has no mapping for the name MD3LightTheme, and would bundle the whole library.
import { DefaultTheme as MD3LightTheme } from 'react-native-paper';
import { COLORS } from '@/constants/colors';

export const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: COLORS.primary,
    background: COLORS.page,
    surface: COLORS.surface,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textSecondary,
    outline: COLORS.controlBorder,
    error: COLORS.danger,
  },
};

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLORS.primary, background: COLORS.page },
};
