import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { fontFaces } from './tokens';

/**
 * True once text can be drawn. A browser swaps the fonts in as they arrive. A phone waits until
 * they have loaded or failed: a missing font must not keep a host from the line.
 */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [fontFaces.regular]: { uri: NotoSans_400Regular, display: FontDisplay.SWAP },
    [fontFaces.semibold]: { uri: NotoSans_600SemiBold, display: FontDisplay.SWAP },
    [fontFaces.bold]: { uri: NotoSans_700Bold, display: FontDisplay.SWAP },
  });
  return Platform.OS === 'web' || loaded || error !== null;
}
