import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, useTheme, type Theme } from './useTheme';

/** Builds a style sheet once per scheme: `const useStyles = themedStyles((theme) => ({ … }))`. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightTheme));
  const dark = StyleSheet.create(build(darkTheme));
  return function useStyles(): Styles {
    return useTheme().dark ? dark : light;
  };
}
