import type { TextStyle } from 'react-native';

export const colors = {
  background: '#080C16',
  surface: '#111828',
  surfaceRaised: '#1A2338',
  barBackground: '#0B101D',
  track: '#2A3550',
  border: 'rgba(255, 255, 255, 0.08)',
  borderStrong: '#66728C',
  overlay: 'rgba(8, 12, 22, 0.76)',
  /** The background at zero opacity, for the clear end of a scrim. */
  backgroundClear: 'rgba(8, 12, 22, 0)',
  skeleton: '#131B2D',
  skeletonHighlight: '#1C263C',
  textPrimary: '#F5F7FA',
  textSecondary: '#B4BCCB',
  textMuted: '#909AAE',
  onAccent: '#07101A',
  /** The primary action, the active tab and input focus; nothing else. */
  primary: '#1FC7B5',
  accentCoral: '#FF7A5C',
  accentMustard: '#EDBE52',
  accentBlue: '#56B9FF',
  accentViolet: '#B096FF',
  accentLime: '#B4DD55',
  accentPink: '#F7759E',
  pointsCardStart: '#F7D67E',
  pointsCardEnd: '#E9A53E',
  pointsCardRamp: '#2E2A86',
  builderBackdropStart: '#BCD1E8',
  builderBackdropEnd: '#7FA2CF',
  mapWater: '#071022',
  mapLand: '#1F2B46',
  mapLandForeign: '#141C2E',
  mapOutline: '#4A6090',
  mapRoad: '#36466B',
  mapWaterLabel: '#7A90BA',
} as const;

export type ColorName = keyof typeof colors;
export type AccentName = Extract<ColorName, `accent${string}`> | 'textSecondary';

/** The accent at 15% opacity. */
export const getTint = (accent: AccentName) => `${colors[accent]}26`;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24 } as const;
export const radii = { hero: 24, card: 20, thumbnail: 16, input: 14, small: 12, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.45)';

/** Outfit has no ₺ glyph: an amount needs one of the Manrope variants. */
export const typography = {
  display: { fontFamily: 'Outfit_700Bold', fontSize: 64, lineHeight: 68, letterSpacing: -2 },
  heroTitle: { fontFamily: 'Outfit_600SemiBold', fontSize: 34, lineHeight: 38 },
  title1: { fontFamily: 'Outfit_600SemiBold', fontSize: 28, lineHeight: 32, letterSpacing: -0.5 },
  title2: { fontFamily: 'Outfit_600SemiBold', fontSize: 22, lineHeight: 26, letterSpacing: -0.3 },
  title3: { fontFamily: 'Outfit_600SemiBold', fontSize: 18, lineHeight: 24 },
  priceLarge: { fontFamily: 'Manrope_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  price: { fontFamily: 'Manrope_800ExtraBold', fontSize: 15, lineHeight: 20 },
  button: { fontFamily: 'Manrope_800ExtraBold', fontSize: 16, lineHeight: 20 },
  rowLabel: { fontFamily: 'Manrope_700Bold', fontSize: 15, lineHeight: 20 },
  label: { fontFamily: 'Manrope_700Bold', fontSize: 14, lineHeight: 20 },
  /** Legal texts and text inputs. */
  bodyLarge: { fontFamily: 'Manrope_500Medium', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 14, lineHeight: 21 },
  chipLabel: { fontFamily: 'Manrope_700Bold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Manrope_500Medium', fontSize: 12, lineHeight: 16 },
  tagLabel: { fontFamily: 'Manrope_700Bold', fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: 'Manrope_600SemiBold', fontSize: 11, lineHeight: 14 },
  overline: { fontFamily: 'Manrope_700Bold', fontSize: 11, lineHeight: 14, letterSpacing: 1.6 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.6;

/** As in the system's own apps, large titles grow less than body text, so that a long word still fits on a line. */
export const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1,
  heroTitle: 1.15,
  title1: 1.2,
  title2: 1.3,
  priceLarge: 1.3,
  button: 1.4,
};
