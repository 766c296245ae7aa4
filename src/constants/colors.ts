import { PALETTE } from './palette';

export const COLORS = {
  primary: PALETTE.green700,
  primaryDark: PALETTE.green900,
  onPrimary: PALETTE.white,
  page: PALETTE.neutral25,
  surface: PALETTE.white,
  surfaceMuted: PALETTE.neutral50,
  text: PALETTE.neutral950,
  textSecondary: PALETTE.neutral600,
  border: PALETTE.neutral200,
  controlBorder: PALETTE.neutral400,
  danger: PALETTE.red800,
  scrim: 'rgba(4, 9, 6, 0.5)',
} as const;

/** Each `text` colour has a contrast of at least 4.5:1 on its `tint` and on white. */
export const TONES = {
  success: { text: PALETTE.green800, tint: PALETTE.green50 },
  info: { text: PALETTE.blue800, tint: PALETTE.blue50 },
  warning: { text: PALETTE.amber900, tint: PALETTE.amber50 },
  danger: { text: PALETTE.red800, tint: PALETTE.red50 },
  neutral: { text: PALETTE.neutral600, tint: PALETTE.neutral50 },
} as const;

export type Tone = keyof typeof TONES;
