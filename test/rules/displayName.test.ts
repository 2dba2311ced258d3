import { displayName } from '@turnlark/rules/display';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const shown = (name: string, displayTicketsOnly = false) =>
  displayName({ name, ticket: 7 }, { displayTicketsOnly });

test.each([
  ['Ana Souza', 'Ana S.'],
  ['Cher', 'Cher'],
  ['Ana S.', 'Ana S.'],
  ['Inez Smith', 'Inez S.'],
  ['Franziska Weber', 'Franziska W.'],
  ['Yaakov Levi', 'Yaakov L.'],
  ['Parvez Ahmed', 'Parvez A.'],
  ['McKenzie Jones', 'McKenzie J.'],
  ['D’Andre Swift', 'D’Andre S.'],
  ['Wilson Ramos', 'Wilson R.'],
  ['Ji-young Kim', 'Ji-young K.'],
  ['Weber, Franziska', 'Franziska W.'],
  ['Mackenzie', 'Mackenzie'],
  ['Smith, Jr., John', 'John S.'],
  ['Лев Иванов', 'Лев И.'],
  ['García, Lucía', 'Lucía G.'],
  ['García López，Lucía María', 'Lucía G.'],
  ['de la Cruz, Ana', 'Ana C.'],
  ['Ana de la Cruz', 'Ana C.'],
  ['Mary-Jane O’Neil-Smith', 'Mary-Jane O.'],
  ['Tom Becker Jr.', 'Tom B.'],
  ['Tom Becker, III', 'Tom B.'],
  ['J.Smith', 'J. S.'],
  ['ANA SOUZA', 'ANA S.'],
  ['  ana\u00a0 souza 🎉', 'ana S.'],
  ['Zoe\u0308 A\u0301lvarez', 'Zoë Á.'],
  ['Иван Петров', 'Иван П.'],
  ['عمر حداد', 'عمر ح.'],
])('%s is shown as %s', (typed, name) => {
  expect(shown(typed)).toEqual({ name });
  expect(shown(typed, true)).toEqual({ ticket: 7 });
});

test.each([
  '',
  ' , ',
  '🎉',
  'Dr. Smith',
  'dr.smith',
  'Sra. García López',
  'Smith, Mrs',
  'Smith family',
  'The Smiths',
  'de la Cruz',
  'DUPONT Marie',
  'AnaSouza',
  'smith',
  'Smith J.',
  'Smith-Quill',
  'García Lucía',
  'Ana, García',
  'Nguyễn Văn An',
  'Zhang Wei',
  'Benítez',
  'Kowalski Jan',
  'Иванов Иван',
  'O’Brien Sean',
  'mcdonald',
  'MacLeod',
  'Wilson',
  'al-Rashid Omar',
  'Quill,',
  'Quill Ortiz, ',
  'Quill Jr.',
  'Quill, MD',
  'Souza/Ana',
  'Souza, Ana, patio',
  '李 明',
  '李明',
  '김민준',
  'やまだ たろう',
  '(202) 555-0123',
  'Ana 2025550123',
  'ana.souza@example.com',
  '<b>Ana</b>',
])('"%s" is shown as its ticket', (typed) => {
  expect(shown(typed)).toEqual({ ticket: 7 });
});

test('a surname stays hidden however the name is put together', () => {
  const given = fc.constantFrom('Ana', 'ana maría', 'J.', 'Dr. Ana', 'Mr', 'Mary-Jane');
  const surname = fc.constantFrom(
    'Quill',
    'QUILL',
    'van Quill',
    'Quill Ortiz',
    'Ortiz-Quill',
    'Quill Jr.',
  );
  const space = fc.constantFrom(' ', '  ', '\u00a0', '\u3000');
  fc.assert(
    fc.property(given, surname, space, fc.boolean(), (first, last, gap, isInverted) => {
      const typed = isInverted ? `${last},${gap}${first}` : first + gap + last;
      expect(JSON.stringify(shown(typed))).not.toMatch(/quill|ortiz/i);
    }),
    { seed: 1, numRuns: 500 },
  );
});
