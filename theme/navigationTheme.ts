import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { Theme } from './useTheme';

export function navigationTheme({ dark, colors, tones }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.brand,
      background: colors.page,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: tones.danger.ink,
    },
  };
}
