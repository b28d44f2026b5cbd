export type ThemeName = 'dark' | 'light';

/** A meaning with a colour. Each has a text colour and a faint tint to put behind it. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

const dark = {
  page: '#0D1527',
  card: '#1A2744',
  hairline: '#2D3F63',
  text: '#E2E8F0',
  muted: '#94A3B8',
  accent: '#F59E0B',
  success: '#22C55E',
  warning: '#FB923C',
  danger: '#F87171',
  tint: {
    accent: '#38342F',
    success: '#173B3F',
    warning: '#3A3035',
    danger: '#37273D',
    muted: '#243352',
  },
} as const;

const light = {
  page: '#F4F4F5',
  card: '#FFFFFF',
  hairline: '#E5E7EB',
  text: '#111827',
  muted: '#4B5563',
  accent: '#B45309',
  success: '#15803D',
  warning: '#C2410C',
  danger: '#B91C1C',
  tint: {
    accent: '#FEF5DC',
    success: '#E8F9EE',
    warning: '#FFF1E5',
    danger: '#FEF1F1',
    muted: '#F1F4F8',
  },
} as const;

export const PALETTES = { dark, light };
export type Colors = (typeof PALETTES)[ThemeName];

/** The same in both themes. */
export const BRAND = {
  amber: '#D97706',
  onAmber: '#0D1527',
  heroGradient: ['#1D4ED8', '#1E3A8A'],
  onHero: '#FFFFFF',
  heroButton: '#FFFFFF1F',
  heroOutline: '#FFFFFF66',
  plate: '#FFCA11',
  plateDigits: '#231F20',
  platePlaceholder: '#6B5400',
  plateStrip: '#1F4FA8',
  scrim: '#050912B8',
} as const;

/** The car and its road. */
export const DRAWING = {
  paint: '#F59E0B',
  paintShade: '#B45309',
  glass: '#1E3A8A',
  headlight: '#FEF9C3',
  tailLight: '#DC2626',
  arch: '#475569',
  tyre: '#020617',
  chrome: '#E2E8F0',
  asphalt: '#334155',
} as const;
