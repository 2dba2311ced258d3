import { createInstance } from 'i18next';
import { expect, test } from 'vitest';
import { localeFor, preferredLanguage } from '@/i18n/languages';
import { english } from '@/i18n/locales/en';
import { spanish } from '@/i18n/locales/es';
import { withMillions, type Wording } from '@/i18n/withMillions';

/** Every key, with its plural suffix, and the placeholders and formats in its wording. */
function outline(wording: Wording, path = ''): string[] {
  return Object.entries(wording).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [path + key, ...(value.match(/\{+[^{}]+\}+/g) ?? []).sort()].join(' ')
      : outline(value, `${path}${key}.`),
  );
}

test('both languages have the same keys, placeholders and plural forms', () => {
  expect(outline(spanish).sort()).toEqual(outline(english).sort());
});

test('every count has Spanish wording, a million too', async () => {
  const t = await createInstance().init({
    lng: 'es-MX',
    showSupportNotice: false,
    resources: { es: { draws: withMillions(spanish.draws) } },
  });
  expect([0, 1, 2, 1_000_000].map((count) => t('eligible', { ns: 'draws', count }))).toEqual([
    'Nadie puede participar',
    'Participa 1 cliente',
    'Participan 2 clientes',
    'Participan 1,000,000 clientes',
  ]);
});

test.each([
  [null, 'en-GB es-MX', 'en-GB'],
  [null, 'es-MX en-US', 'es-MX'],
  [null, 'pt-BR es-419', 'es-419'],
  [null, 'de-DE', 'en-DE'],
  [null, 'ja', 'en'],
  ['es', 'en-US', 'es-US'],
  ['es', 'en-US es', 'es-US'],
  ['en', 'es-MX en-US', 'en-US'],
  ['xx', 'es-CO', 'es-CO'],
])('with %s chosen, a device set to %s uses %s', (chosen, tags, locale) => {
  const device = tags.split(' ').map((languageTag) => {
    const { language, region } = new Intl.Locale(languageTag);
    return { languageTag, languageCode: language, regionCode: region ?? null };
  });
  expect(localeFor(preferredLanguage(chosen, device), device)).toBe(locale);
});
