import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { preferredLanguage, type Language } from '@/i18n/languages';
import { speak } from '@/i18n/speak';

// The services' storage belongs to one server, but the language belongs to the device.
const KEY = 'turnlark.language';

export async function restoreLanguage(): Promise<void> {
  await speak(preferredLanguage(await AsyncStorage.getItem(KEY), getLocales()));
}

export async function chooseLanguage(language: Language): Promise<void> {
  await Promise.all([AsyncStorage.setItem(KEY, language), speak(language)]);
}
