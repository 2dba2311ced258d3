import { getLocales } from 'expo-localization';
import { preferredLanguage, type Language } from '@/i18n/languages';
import { speak } from '@/i18n/speak';
import type { KeyValueStorage } from '@/services/storage/types';

const KEY = 'turnlark.language';

export async function restoreLanguage(storage: KeyValueStorage): Promise<void> {
  await speak(preferredLanguage(await storage.getItem(KEY), getLocales()));
}

export async function chooseLanguage(storage: KeyValueStorage, language: Language): Promise<void> {
  await Promise.all([storage.setItem(KEY, language), speak(language)]);
}
