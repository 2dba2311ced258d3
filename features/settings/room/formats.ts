import { splice, type Editing } from '@/components/form/editing';

/** `sample` stands in, selected, where nothing was. */
type Format = (editing: Editing, sample: string) => Editing;

const LINE_MARK = /^(#{1,6}|[-*+]|\d+[.)]) +/;
const SAMPLE_ADDRESS = 'https://example.com';

/** Splits off a line's bullet and outer spaces: a mark around those would not count. */
function partsOf(line: string): [lead: string, words: string, tail: string] {
  const rest = line.trimStart().replace(LINE_MARK, '');
  const words = rest.trimEnd();
  return [line.slice(0, line.length - rest.length), words, rest.slice(words.length)];
}

function narrowed({ text, start, end }: Editing): Editing {
  const [lead, , tail] = partsOf(text.slice(start, end));
  return { text, start: start + lead.length, end: end - tail.length };
}

/** One star is italic, two are bold and three are both, so each is a bit of their count. */
function flipStars(marked: string, stars: 1 | 2): [mark: string, words: string] {
  const [, mark = '', words = marked] = /^(\*{1,3})([^*]+)\1$/.exec(marked) ?? [];
  return ['*'.repeat(mark.length ^ stars), words];
}

function emphasis(stars: 1 | 2): Format {
  const flipLine = (line: string): string => {
    const [lead, marked, tail] = partsOf(line);
    const [mark, words] = flipStars(marked, stars);
    return words ? lead + mark + words + mark + tail : line;
  };
  return (editing, sample) => {
    const { text } = editing;
    let { start, end } = narrowed(editing);
    while (text[start - 1] === '*' && text[end] === '*') [start, end] = [start - 1, end + 1];
    const chosen = text.slice(start, end) || sample;
    if (chosen.includes('\n'))
      return splice({ text, start, end }, chosen.split('\n').map(flipLine).join('\n'));
    const [mark, words] = flipStars(chosen, stars);
    return splice({ text, start, end }, words, mark, mark);
  };
}

function linePrefix(mark: string): Format {
  return (editing, sample) => {
    const { text, ...chosen } = narrowed(editing);
    const start = text.slice(0, chosen.start).lastIndexOf('\n') + 1;
    const end = `${text}\n`.indexOf('\n', chosen.end);
    if (start === end) return splice({ text, start, end }, sample, mark);
    const lines = text.slice(start, end).split('\n');
    const prefix = lines.every((line) => !line || line.startsWith(mark)) ? '' : mark;
    const marked = lines.map((line) => line && prefix + line.replace(LINE_MARK, ''));
    return narrowed(splice({ text, start, end }, marked.join('\n')));
  };
}

const link: Format = (editing, sample) => {
  const chosen = narrowed(editing);
  const words = chosen.text.slice(chosen.start, chosen.end);
  // Whichever half is still missing is left selected, ready to be typed or pasted over.
  return /^(https?:\/\/|www\.)\S+$/i.test(words)
    ? splice(chosen, sample, '[', `](${words})`)
    : splice(chosen, SAMPLE_ADDRESS, `[${words || sample}](`, ')');
};

/** The toolbar's Markdown edits. All but a link are undone by a second press. */
export const FORMATS = {
  bold: emphasis(2),
  italic: emphasis(1),
  heading: linePrefix('## '),
  list: linePrefix('- '),
  link,
};

export type FormatName = keyof typeof FORMATS;
