import { expect, test } from 'vitest';
import { insertPlaceholder } from '@/features/texts/templates/insertPlaceholder';

// Bars mark the cursor, or the two ends of a selection.
test.each([
  ['|', '{link}|'],
  ['See |.', 'See {link}|.'],
  ['See:|now', 'See: {link}| now'],
  ['Zoë|', 'Zoë {link}|'],
  ['(|)', '({link}|)'],
  ['See |this page| now', 'See {link}| now'],
  ['Hi {na|me}!', 'Hi {name} {link}|!'],
  ['|{name}', '{link}| {name}'],
])('a chip turns %j into %j', (typed, expected) => {
  const start = typed.indexOf('|');
  const end = Math.max(start, typed.lastIndexOf('|') - 1);
  const result = insertPlaceholder({ text: typed.replaceAll('|', ''), start, end }, 'link');
  expect(`${result.text.slice(0, result.start)}|${result.text.slice(result.end)}`).toBe(expected);
});
