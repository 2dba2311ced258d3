import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, darkTones, lightColors, lightTones, type Colors, type Tones } from './colors';
import * as tokens from './tokens';

export type Theme = typeof tokens & { dark: boolean; colors: Colors; tones: Tones };

export const lightTheme: Theme = { ...tokens, dark: false, colors: lightColors, tones: lightTones };
export const darkTheme: Theme = { ...tokens, dark: true, colors: darkColors, tones: darkTones };

function onSchemeChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

// Asked only once: Chromium drops the change event if the new scheme is read before it fires.
let scheme = Appearance.getColorScheme();
Appearance.addChangeListener(({ colorScheme }) => {
  scheme = colorScheme;
});

function currentTheme(): Theme {
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** The web's `useColorScheme` subscribes anew on each render, and can miss the change meanwhile. */
export function useTheme(): Theme {
  return useSyncExternalStore(onSchemeChange, currentTheme);
}
