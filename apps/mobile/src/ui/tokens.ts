import { FONT_FAMILIES } from '@/platform/fonts';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { small: 6, large: 10, round: 999 } as const;
export const BORDER_WIDTH = 2;
/** The solid lower edge that makes a control look raised. */
export const RAISED_EDGE_WIDTH = 5;
export const MIN_TARGET_SIZE = 44;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const CONTENT_WIDTHS = { narrow: 560, medium: 1000, wide: 1280 } as const;
export const DURATION_MS = { fast: 120, medium: 280, slow: 600 } as const;

/** Illustration colours. They are the same in both themes. */
export const PAINT = {
  ink: '#1B2233',
  white: '#FFFFFF',
  cream: '#FFF3E2',
  gold: '#FFC53D',
  goldShade: '#D9930D',
  orange: '#F2802E',
  coral: '#F4715F',
  pink: '#F8B4C0',
  lilac: '#C9A0E0',
  sky: '#9BD7F0',
  sea: '#2FA3B8',
  mint: '#9FE0C0',
  leaf: '#3DB06B',
  wood: '#B9773F',
  woodShade: '#7D4A24',
  stone: '#C9C5CC',
  slate: '#5B6478',
} as const;

/** Clips an illustrated scene to a rounded ink border. */
export const SCENE_FRAME_STYLE = {
  overflow: 'hidden',
  borderRadius: RADIUS.large,
  borderWidth: BORDER_WIDTH,
  borderColor: PAINT.ink,
} as const;

/** PAINT.cream text reaches 4.5:1 on every `base` and `shade`, and PAINT.ink text on every `tint`. */
export const ENAMELS = {
  teal: { base: '#0B6470', shade: '#073F47', tint: '#BFE6EA' },
  red: { base: '#C22E22', shade: '#7C1810', tint: '#FFCFC6' },
  green: { base: '#0B7050', shade: '#064531', tint: '#BDEBD3' },
  plum: { base: '#7A2E86', shade: '#4A1753', tint: '#EBCDF2' },
  blue: { base: '#1A52B3', shade: '#0F3170', tint: '#C8DCFF' },
  slate: { base: '#565E70', shade: '#333949', tint: '#DDDFE6' },
} as const;
export type EnamelName = keyof typeof ENAMELS;
export type Enamel = (typeof ENAMELS)[EnamelName];

export const LIGHT_COLORS = {
  background: '#FBE8D8',
  surface: '#FFFFFF',
  surfaceSunken: '#F3DAC4',
  /** The rim of controls. It has 3:1 contrast against `surface` and `background`. */
  border: '#1B2233',
  divider: '#E2C6AE',
  text: '#1B2233',
  textMuted: '#565264',
  link: '#0B5A66',
  positive: '#09634A',
  positiveSurface: '#D8F4E4',
  negative: '#A8241A',
  negativeSurface: '#FFE0DA',
  warning: '#734A00',
  warningSurface: '#FFF0C2',
  scrim: 'rgba(14, 32, 39, 0.7)',
};
export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  background: '#0E2027',
  surface: '#18343E',
  surfaceSunken: '#09171C',
  border: '#6C929C',
  divider: '#2C4C57',
  text: '#FFF3E2',
  textMuted: '#B4C6C9',
  link: '#8EDDE8',
  positive: '#7FE0B0',
  positiveSurface: '#11402F',
  negative: '#FFA598',
  negativeSurface: '#4D1F1C',
  warning: '#FFD573',
  warningSurface: '#413512',
  scrim: 'rgba(0, 0, 0, 0.75)',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.slab, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: FONT_FAMILIES.slab, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.slab, fontSize: 18, lineHeight: 24, letterSpacing: 0.2 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12.5, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
