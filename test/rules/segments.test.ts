import { PRESETS } from '@turnlark/rules/presets';
import { countSegments } from '@turnlark/rules/texts/segments';
import {
  DEFAULT_TEMPLATES,
  defaultTemplate,
  unknownPlaceholder,
} from '@turnlark/rules/texts/templates';
import { expect, test } from 'vitest';

test.each([
  ['a', 0, 0],
  ['a', 160, 1],
  ['a', 161, 2],
  ['é', 306, 2],
  ['a', 307, 3],
  ['€', 80, 1],
  ['€', 153, 3],
  ['ë', 70, 1],
  ['李', 71, 2],
  ['🙂', 35, 1],
  ['🙂', 67, 3],
])('%s, %i times, takes %i segments', (character, times, segments) => {
  expect(countSegments(character.repeat(times)).segments).toBe(segments);
});

test('the ready-made texts are GSM-7, have known placeholders and never advertise CANCEL', () => {
  const sets = [
    DEFAULT_TEMPLATES,
    { ready: defaultTemplate('ready', { longTerm: true }) },
    ...Object.values(PRESETS).map(({ templates }) => templates),
  ];
  for (const template of sets.flatMap((set) => Object.values(set))) {
    expect(countSegments(template).unusual).toEqual([]);
    expect(unknownPlaceholder(template)).toBeUndefined();
    expect(template).not.toContain('CANCEL');
  }
});
