import cyrillic400 from '@fontsource/noto-sans/files/noto-sans-cyrillic-400-normal.woff2';
import cyrillic600 from '@fontsource/noto-sans/files/noto-sans-cyrillic-600-normal.woff2';
import cyrillic700 from '@fontsource/noto-sans/files/noto-sans-cyrillic-700-normal.woff2';
import cyrillicExt400 from '@fontsource/noto-sans/files/noto-sans-cyrillic-ext-400-normal.woff2';
import cyrillicExt600 from '@fontsource/noto-sans/files/noto-sans-cyrillic-ext-600-normal.woff2';
import cyrillicExt700 from '@fontsource/noto-sans/files/noto-sans-cyrillic-ext-700-normal.woff2';
import devanagari400 from '@fontsource/noto-sans/files/noto-sans-devanagari-400-normal.woff2';
import devanagari600 from '@fontsource/noto-sans/files/noto-sans-devanagari-600-normal.woff2';
import devanagari700 from '@fontsource/noto-sans/files/noto-sans-devanagari-700-normal.woff2';
import greek400 from '@fontsource/noto-sans/files/noto-sans-greek-400-normal.woff2';
import greek600 from '@fontsource/noto-sans/files/noto-sans-greek-600-normal.woff2';
import greek700 from '@fontsource/noto-sans/files/noto-sans-greek-700-normal.woff2';
import greekExt400 from '@fontsource/noto-sans/files/noto-sans-greek-ext-400-normal.woff2';
import greekExt600 from '@fontsource/noto-sans/files/noto-sans-greek-ext-600-normal.woff2';
import greekExt700 from '@fontsource/noto-sans/files/noto-sans-greek-ext-700-normal.woff2';
import latin400 from '@fontsource/noto-sans/files/noto-sans-latin-400-normal.woff2';
import latin600 from '@fontsource/noto-sans/files/noto-sans-latin-600-normal.woff2';
import latin700 from '@fontsource/noto-sans/files/noto-sans-latin-700-normal.woff2';
import latinExt400 from '@fontsource/noto-sans/files/noto-sans-latin-ext-400-normal.woff2';
import latinExt600 from '@fontsource/noto-sans/files/noto-sans-latin-ext-600-normal.woff2';
import latinExt700 from '@fontsource/noto-sans/files/noto-sans-latin-ext-700-normal.woff2';
import vietnamese400 from '@fontsource/noto-sans/files/noto-sans-vietnamese-400-normal.woff2';
import vietnamese600 from '@fontsource/noto-sans/files/noto-sans-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/noto-sans/files/noto-sans-vietnamese-700-normal.woff2';

/** Noto Sans by script. Where two hold a character, a browser takes the later one. */
export const webFonts = [
  {
    script: 'cyrillic-ext',
    regular: cyrillicExt400,
    semibold: cyrillicExt600,
    bold: cyrillicExt700,
  },
  { script: 'cyrillic', regular: cyrillic400, semibold: cyrillic600, bold: cyrillic700 },
  { script: 'devanagari', regular: devanagari400, semibold: devanagari600, bold: devanagari700 },
  { script: 'greek-ext', regular: greekExt400, semibold: greekExt600, bold: greekExt700 },
  { script: 'greek', regular: greek400, semibold: greek600, bold: greek700 },
  { script: 'vietnamese', regular: vietnamese400, semibold: vietnamese600, bold: vietnamese700 },
  { script: 'latin-ext', regular: latinExt400, semibold: latinExt600, bold: latinExt700 },
  { script: 'latin', regular: latin400, semibold: latin600, bold: latin700 },
] as const;
