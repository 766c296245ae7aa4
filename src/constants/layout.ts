export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADII = { input: 12, card: 16, pill: 22, sheet: 24 } as const;
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 60;

export const SHADOWS = {
  card: '0 2px 6px rgba(0, 0, 0, 0.05)',
  footer: '0 -3px 10px rgba(0, 0, 0, 0.08)',
} as const;

/** Centres content in a readable column on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '700' },
  title: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tiny: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const;

/** The font scale limit for text that cannot scroll or wrap: headers, the tab bar, the calendar. */
export const FIXED_MAX_FONT_SCALE = 1.2;
