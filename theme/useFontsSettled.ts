import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';
import { fontFaces } from './tokens';

/** True once the fonts have loaded or failed: a missing one must not keep a host from the line. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [fontFaces.regular]: NotoSans_400Regular,
    [fontFaces.semibold]: NotoSans_600SemiBold,
    [fontFaces.bold]: NotoSans_700Bold,
  });
  return loaded || error !== null;
}
