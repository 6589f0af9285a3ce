import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#EEF1F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E2E7F0',
  border: '#D3D9E5',
  controlBorder: '#7C88A3',
  text: '#0A1633',
  textMuted: '#4A5672',
  band: '#0A1633',
  bandRaised: '#1D2C55',
  onBand: '#FFFFFF',
  onBandMuted: '#B4C0DC',
  accent: '#FFC72C',
  onAccent: '#0A1633',
  selected: '#0A1633',
  onSelected: '#FFFFFF',
  sideA: '#C8102E',
  sideB: '#0B4FD1',
  level: '#3B496B',
  onSide: '#FFFFFF',
  sideAText: '#B80F2A',
  sideBText: '#0B4FD1',
  positive: '#0A6838',
  danger: '#B3122B',
  warningSurface: '#FFF1C7',
  scrim: 'rgba(6, 12, 28, 0.6)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#050A18',
  surface: '#111B35',
  surfaceMuted: '#1C294A',
  border: '#28365A',
  controlBorder: '#66759C',
  text: '#F2F5FC',
  textMuted: '#A7B3D0',
  band: '#0D1834',
  selected: '#F2F5FC',
  onSelected: '#0A1633',
  sideA: '#CF1F3B',
  sideB: '#2160E6',
  sideAText: '#FF8F9C',
  sideBText: '#92B7FF',
  positive: '#62D99A',
  danger: '#FF8F9C',
  warningSurface: '#3A2F0E',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** For output that does not follow the device's colour scheme, such as QR codes and exported images. */
export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 4, sheet: 12 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;

/** The slant of tags, bars and strips. Apply it to a background view, never to text. */
export const SLANT = [{ skewX: '-12deg' }];

/** A browser shows a spectator's scores in the fallback family while the fonts load. A phone accepts a single name. */
function getFontFamily(fontName: string): string {
  return Platform.OS === 'web' ? `${fontName}, sans-serif` : fontName;
}

export const FONTS = {
  body: getFontFamily('Barlow_500Medium'),
  bodyStrong: getFontFamily('Barlow_600SemiBold'),
  condensed: getFontFamily('BarlowCondensed_600SemiBold'),
  display: getFontFamily('BarlowCondensed_700Bold_Italic'),
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 30 },
  heading: { fontFamily: FONTS.condensed, fontSize: 22, lineHeight: 26 },
  figure: { fontFamily: FONTS.condensed, fontSize: 18, lineHeight: 22 },
  label: { fontFamily: FONTS.condensed, fontSize: 14, lineHeight: 18, letterSpacing: 0.8, textTransform: 'uppercase' },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.bodyStrong, fontSize: 17, lineHeight: 22 },
  caption: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds both colour schemes' styles once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
