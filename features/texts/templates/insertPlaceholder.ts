import type { Placeholder } from '@turnlark/rules/texts/templates';
import { splice, type Editing } from '@/components/form/editing';

function pastPlaceholder(text: string, at: number): number {
  const isInside = /\{\w*$/.test(text.slice(0, at));
  return at + ((isInside && /^\w*\}/.exec(text.slice(at))?.[0].length) || 0);
}

/** Never splits another placeholder, and keeps clear of words: a link that touches one breaks. */
export function insertPlaceholder(editing: Editing, placeholder: Placeholder): Editing {
  const { text } = editing;
  const start = pastPlaceholder(text, editing.start);
  const end = pastPlaceholder(text, editing.end);
  const lead = /[\p{L}\p{N}}.,:;!?]$/u.test(text.slice(0, start)) ? ' ' : '';
  const tail = /^[\p{L}\p{N}{]/u.test(text.slice(end)) ? ' ' : '';
  return splice({ text, start, end }, '', `${lead}{${placeholder}}`, tail);
}
