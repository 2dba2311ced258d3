import type { Request } from 'express';
import en from '../locales/en.json';
import es from '../locales/es.json';
import type { Words } from './words';

/** The Spanish of the guest pages is model-written. */
const WORDS = { en, es };

type Language = keyof typeof WORDS;

function isOffered(language: string): language is Language {
  return Object.hasOwn(WORDS, language);
}

/** The first of the browser's languages that we speak, whatever its region. */
export function languageOf(request: Request): Language {
  const wanted = request.acceptsLanguages().map((tag) => tag.replace(/-.*/, '').toLowerCase());
  return wanted.find(isOffered) ?? 'en';
}

export function wordsFor(request: Request): Words {
  return WORDS[languageOf(request)];
}
