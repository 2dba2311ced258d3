import { expect, test } from 'vitest';
import { FORMATS, type FormatName } from '@/features/settings/room/formats';

/** The selection is written between « and ». */
function press(tool: FormatName, marked: string) {
  const editing = {
    text: marked.replace(/[«»]/g, ''),
    start: marked.indexOf('«'),
    end: marked.indexOf('»') - 1,
  };
  const { text, start, end } = FORMATS[tool](editing, 'sample');
  return `${text.slice(0, start)}«${text.slice(start, end)}»${text.slice(end)}`;
}

test.each<[FormatName, string, string]>([
  ['bold', 'Try «oysters »today', 'Try **«oysters»** today'],
  ['bold', 'Try **«oysters»** today', 'Try «oysters» today'],
  ['bold', '«**oysters**»', '«oysters»'],
  ['bold', 'Try «»', 'Try **«sample»**'],
  ['bold', '«- one\n\n- two»', '- «**one**\n\n- **two**»'],
  ['italic', '**«oysters»**', '***«oysters»***'],
  ['italic', '***«oysters»***', '**«oysters»**'],
  ['heading', 'Hi\nTon«»ight\nBye', 'Hi\n## «Tonight»\nBye'],
  ['heading', '## «Tonight»', '«Tonight»'],
  ['heading', '«»\nBye', '## «sample»\nBye'],
  ['list', '«one\ntwo\n»three', '- «one\n- two»\nthree'],
  ['list', '## one«»', '- «one»'],
  ['link', 'See «the menu»', 'See [the menu](«https://example.com»)'],
  ['link', '«https://example.org/menu»', '[«sample»](https://example.org/menu)'],
])('%s turns %j into %j', (tool, before, after) => {
  expect(press(tool, before)).toBe(after);
});
