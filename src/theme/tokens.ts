export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { badge: 6, control: 12, card: 14, hero: 18, sheet: 20 } as const;

export const TOUCH_TARGET = 48;

export const FONT = {
  regular: 'Heebo_400Regular',
  bold: 'Heebo_700Bold',
  heavy: 'Heebo_800ExtraBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.heavy, fontSize: 28, lineHeight: 38 },
  title: { fontFamily: FONT.heavy, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONT.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: FONT.bold, fontSize: 13, lineHeight: 19 },
  finePrint: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** WCAG asks for twice the size. Past that, a date no longer fits across a small phone. */
export const MAX_TEXT_SCALE = 2;
/** How far text may grow where the space cannot, as in a fixed bar. */
export const FIXED_AREA_MAX_SCALE = 1.25;

/**
 * For the root view and every modal. The first launch can start before the app is forced
 * to RTL.
 */
export const RIGHT_TO_LEFT = { direction: 'rtl' } as const;
