import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  chip: 8,
  control: 10,
  row: 12,
  card: 16,
  band: 20,
  sheet: 24,
  pill: 999,
} as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 48,
  tabBar: 60,
  rail: 104,
  dialog: 440,
  readable: 640,
  dashboard: 1400,
  /** From this window width the app has a side rail, two panes and dialogs. */
  wide: 900,
} as const;

export const shadow = {
  card: '0 1px 3px rgba(0, 0, 0, 0.1)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
} as const;

/** Each weight is its own family: Android does not pick a loaded font by `fontWeight`. */
export const fontFaces = {
  regular: 'NotoSans_400Regular',
  semibold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
} as const;

/** A browser draws in the system's typeface until ours arrives. */
const FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const fonts = {
  regular: fontFaces.regular + FALLBACK,
  semibold: fontFaces.semibold + FALLBACK,
  bold: fontFaces.bold + FALLBACK,
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
} as const;
