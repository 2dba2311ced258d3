export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

/** `ink` is readable on its own `tint`, on the page and on a surface. */
export type Tones = Record<Tone, { ink: string; tint: string }>;

export const lightColors = {
  brand: '#014F8F',
  onBrand: '#FAFAFA',
  button: '#01589F',
  onButton: '#FFFFFF',
  page: '#FAFAFA',
  surface: '#FFFFFF',
  subtle: '#F5F5F5',
  text: '#212121',
  textSecondary: '#424242',
  textMuted: '#616161',
  divider: '#E0E0E0',
  inputBorder: '#8A8A8A',
  placeholder: '#707070',
  switchThumb: '#FFFFFF',
  chartBar: '#5E93C2',
  scrim: 'rgba(0, 0, 0, 0.45)',
  // Cameras read a dark code on a light ground, so these two never follow the scheme.
  codeInk: '#121212',
  codePaper: '#FFFFFF',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  brand: '#26D3C2',
  onBrand: '#121212',
  button: '#00BFA5',
  onButton: '#00251F',
  page: '#121212',
  surface: '#1E1E1E',
  subtle: '#2A2A2A',
  text: '#FFFFFF',
  textSecondary: '#E0E0E0',
  textMuted: '#BDBDBD',
  divider: '#424242',
  inputBorder: '#757575',
  placeholder: '#AAAAAA',
  chartBar: '#1B857B',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const lightTones: Tones = {
  brand: { ink: lightColors.brand, tint: '#E3F2FD' },
  neutral: { ink: lightColors.textSecondary, tint: '#EEEEEE' },
  success: { ink: '#2E7D32', tint: '#E8F5E9' },
  warning: { ink: '#B45300', tint: '#FFF3E0' },
  danger: { ink: '#C62828', tint: '#FFEBEE' },
  info: { ink: '#01589F', tint: '#E3F2FD' },
};

export const darkTones: Tones = {
  brand: { ink: darkColors.brand, tint: '#003731' },
  neutral: { ink: darkColors.textSecondary, tint: '#2E2E2E' },
  success: { ink: '#81C784', tint: '#1B3520' },
  warning: { ink: '#FFD54F', tint: '#3A2E00' },
  danger: { ink: '#EF9A9A', tint: '#3B0B0E' },
  info: { ink: '#90CAF9', tint: '#0D47A1' },
};
