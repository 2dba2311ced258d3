import { renderRichText } from '@turnlark/rules/richText';
import { expect, test } from 'vitest';

const linkIn = (source: string) => /href="([^"]*)"/.exec(renderRichText(source))?.[1];

test.each([
  ['[Menu](https://example.com/menu)', 'https://example.com/menu'],
  ['[Menu](example.com/menu)', 'https://example.com/menu'],
  ['See https://example.com/menu.', 'https://example.com/menu'],
  ['[Call](tel:+12025550123)', 'tel:+12025550123'],
  ['hello@example.com', 'mailto:hello@example.com'],
  ['[Go](JavaScript:alert(1))', undefined],
  ['[Go](data:image/png;base64,AA)', undefined],
  ['[Go](intent://scan)', undefined],
  ['[Go](cancel)', undefined],
])('%s links to %s', (source, address) => {
  expect(linkIn(source)).toBe(address);
});

test('headings rank below the page’s own, and a new line is kept', () => {
  expect(renderRichText('# Tonight\nSoup\nPie')).toBe('<h3>Tonight</h3>\n<p>Soup<br>\nPie</p>\n');
});
