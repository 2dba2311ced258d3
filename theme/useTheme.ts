import { useColorScheme } from 'react-native';
import { darkColors, darkTones, lightColors, lightTones, type Colors, type Tones } from './colors';
import * as tokens from './tokens';

export type Theme = typeof tokens & { dark: boolean; colors: Colors; tones: Tones };

export const lightTheme: Theme = { ...tokens, dark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { ...tokens, dark: true, colors: darkColors, tones: darkTones };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
