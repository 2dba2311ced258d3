import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { useFonts } from 'expo-font';
import { fonts } from './tokens';

/** True once the fonts have loaded or failed: a missing font must not keep a host from the line. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: NotoSans_400Regular,
    [fonts.semibold]: NotoSans_600SemiBold,
    [fonts.bold]: NotoSans_700Bold,
  });
  return loaded || error !== null;
}
