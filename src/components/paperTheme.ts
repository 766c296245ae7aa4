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
