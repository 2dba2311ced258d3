import { isLive, isRanked } from '@turnlark/rules/line/order';
import { isLate, minutesWaited } from '@turnlark/rules/line/waits';
import { plusMinutes } from '@turnlark/rules/time';
import { ENTRY_ACTIONS } from '@turnlark/rules/types/entry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryLine, refusalOf } from './memoryLine';

test('a second Notify is refused and sends nothing', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  line.act(ana, 'notify');
  expect(refusalOf(() => line.act(ana, 'notify'))).toBe('alreadyNotified');
  expect(line.texts(ana).map((text) => text.kind)).toEqual(['join', 'ready']);
});

test('a notified guest is late after 15 minutes plus their extra time, and stays notified', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  line.act(ana, 'notify');
  line.reply(ana, 'more');
  expect(isLate(line.get(ana), line.wait(24))).toBe(false);
  expect(isLate(line.get(ana), line.wait(1))).toBe(true);
  line.run({ type: 'tick' });
  expect(line.get(ana).status).toBe('notified');
});

test('Restore returns a guest to their old place, for 24 hours', () => {
  const line = memoryLine();
  const [ana, ben] = ['Ana', 'Ben', 'Cy'].map((name) => line.add(name));
  line.act(ana, 'serve');
  line.act(ben, 'noShow');
  line.wait(24 * 60);
  line.act(ben, 'restore');
  expect(line.names()).toEqual(['Ben', 'Cy']);
  line.wait(1);
  expect(refusalOf(() => line.act(ana, 'restore'))).toBe('restoreExpired');
});

test('undoing Serve on a future booking takes it out of the line again', () => {
  const line = memoryLine();
  const ana = line.add('Ana', { appointmentAt: '2027-03-08T16:00' });
  line.act(ana, 'serve');
  line.act(ana, 'restore');
  expect(line.get(ana)).toMatchObject({ status: 'waiting', joinedAt: null, ticket: null });
});

test('minutes waited stop when the wait ends', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  line.wait(12.9);
  line.act(ana, 'start');
  line.wait(40);
  line.act(ana, 'serve');
  expect(minutesWaited(line.get(ana), line.wait(5))).toBe(12);
});

test('an offline add keeps the time it was made, but never a future one', () => {
  const line = memoryLine();
  line.add('Ana');
  const late = line.add('Ben', { madeAt: plusMinutes(line.now, 60) });
  line.add('Cy', { madeAt: plusMinutes(line.now, -5) });
  expect(line.names()).toEqual(['Cy', 'Ana', 'Ben']);
  expect(line.get(late).joinedAt).toBe(line.now);
});

test('correcting a number texts the new one a link that the old one does not have', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  const { guestToken } = line.get(ana);
  line.run({ type: 'edit', entryId: ana, input: { phone: '+12025550124' } });
  expect(line.get(ana).guestToken).not.toBe(guestToken);
  expect(line.texts(ana).at(-1).body).toContain(line.get(ana).guestToken);
});

test('tickets restart at local midnight and step over those still held', () => {
  const line = memoryLine({}, '2027-03-02T06:59:00.000Z');
  const [ana] = ['Ana', 'Ben', 'Cy'].map((name) => line.add(name));
  line.act(ana, 'serve');
  line.wait(2);
  line.add('Di');
  line.add('Ed');
  line.act(ana, 'restore');
  expect(line.ranked().map((entry) => entry.ticket)).toEqual([5, 2, 3, 1, 4]);
});

test('whatever happens, the totals match the entries and no live ticket repeats', () => {
  const step = fc.record({
    what: fc.constantFrom('add', 'add', 'add', 'book', 'rebook', 'tick', ...ENTRY_ACTIONS),
    whom: fc.nat(),
    minutes: fc.constantFrom(0, 0, 3, 20, 600),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 30, maxLength: 60 }), (steps) => {
      const line = memoryLine();
      const ids = [line.add('First')];
      for (const { what, whom, minutes } of steps) {
        const appointmentAt = plusMinutes(line.wait(minutes), whom % 90);
        const entryId = ids[whom % ids.length];
        refusalOf(() => {
          if (what === 'add' || what === 'book')
            ids.push(line.add('', what === 'book' ? { appointmentAt } : {}));
          else if (what === 'rebook') line.run({ type: 'edit', entryId, input: { appointmentAt } });
          else if (what === 'tick') line.run({ type: 'tick' });
          else line.act(entryId, what);
        });
        const live = [...line.entries.values()].filter(isLive);
        const tickets = live.flatMap((entry) => entry.ticket ?? []);
        expect(line.tally).toMatchObject({
          live: live.length,
          ranked: live.filter(isRanked).length,
        });
        expect(new Set(tickets).size).toBe(tickets.length);
      }
    }),
    { seed: 7, numRuns: 100 },
  );
});
