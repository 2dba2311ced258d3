import unicodeRanges from '@fontsource/noto-sans/unicode.json';
import { Asset } from 'expo-asset';
import { fontFaces } from './tokens';
import { webFonts } from './webFonts';

// expo-font takes no range, and it is by these that a browser fetches only the scripts it draws.
for (const { script, ...files } of webFonts) {
  for (const weight of ['regular', 'semibold', 'bold'] as const) {
    const source = `url("${Asset.fromModule(files[weight]).uri}")`;
    const unicodeRange = unicodeRanges[script];
    document.fonts.add(new FontFace(fontFaces[weight], source, { unicodeRange, display: 'swap' }));
  }
}

/** A browser draws text at once, and swaps the fonts in as they arrive. */
export function useFontsSettled(): boolean {
  return true;
}
