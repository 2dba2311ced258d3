import { inboundSchema, statusUpdateSchema } from '@turnlark/rules/schemas/gateway';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { readReply } from '@turnlark/rules/texts/replies';
import { routeReply, type ReplyCandidate } from '@turnlark/rules/texts/routing';
import { senderSpellings } from '@turnlark/rules/texts/senders';
import { describe, expect, test } from 'vitest';

describe('a sender', () => {
  test.each([
    '+12025550123',
    '12025550123',
    ' 12025550123',
    '0012025550123',
    '+1 (202) 555-0123',
    'whatsapp:+12025550123',
    'WhatsApp: 12025550123',
    '12025550123@c.us',
    '12025550123:7@s.whatsapp.net',
    '+12025550123/TYPE=PLMN',
  ])('is read from "%s"', (from) => {
    expect(senderSpellings(from)).toEqual(['+12025550123']);
  });

  test.each([
    ['+5212221234567', '+522221234567'],
    ['+551187654321', '+5511987654321'],
    ['+541123456789', '+5491123456789'],
  ])('%s is tried exactly, then as %s', (from, current) => {
    expect(senderSpellings(from)).toEqual([from, current]);
    expect(senderSpellings(current)).toEqual([current]);
  });

  test.each(['', 'BANK', 'shop12025550123', 'ana@example.com'])('"%s" is nobody', (from) => {
    expect(senderSpellings(from)).toEqual([]);
  });
});

describe('a reply', () => {
  const at = (minute?: number) => (minute ? new Date(minute * 60_000).toISOString() : null);
  const entry = (
    id: string,
    status: ReplyCandidate['status'],
    texted?: number,
    notified?: number,
  ) => ({ id, status, lastTextedAt: at(texted), notifiedAt: at(notified), createdAt: at(1)! });
  const route = (body: string, ...entries: ReplyCandidate[]) => {
    const found = routeReply(entries, body)!;
    expect(routeReply([...entries].reverse(), body)).toEqual(found);
    return [found.entry.id, found.ambiguous, found.links.map(({ id }) => id)];
  };

  test('goes to the live entry notified last', () => {
    expect(
      route(
        'C',
        entry('a', 'notified', 2, 2),
        entry('b', 'confirmed', 3, 3),
        entry('c', 'waiting', 8),
        entry('d', 'served', 9, 9),
      ),
    ).toEqual(['b', false, []]);
  });

  test('goes to the only live entry, though another was texted later', () => {
    expect(route('C', entry('a', 'waiting', 2), entry('b', 'served', 3, 3))).toEqual([
      'a',
      false,
      [],
    ]);
  });

  test('is ambiguous when none of several is notified, and only C gets the links', () => {
    const entries = [entry('a', 'waiting', 2), entry('b', 'waiting', 3), entry('c', 'served', 4)];
    expect(route('c', ...entries)).toEqual(['b', true, ['b', 'a']]);
    expect(route('CANCEL', ...entries)).toEqual(['b', true, []]);
    expect(route('Hello', ...entries)).toEqual(['b', true, []]);
  });

  test('goes to the entry last texted when none is live', () => {
    expect(
      route('Thanks', entry('a', 'served', 5), entry('b', 'cancelled', 3), entry('c', 'no_show')),
    ).toEqual(['a', false, []]);
  });

  test('goes nowhere from a phone without entries', () => {
    expect(routeReply([], 'Y')).toBeNull();
  });

  test('is cut between characters, and never into a keyword', () => {
    const stored = (body: string) => parseInput(inboundSchema, { from: '1', body }).body;
    expect(stored('😀'.repeat(900))).toBe(`${'😀'.repeat(499)}⋯`);
    expect(readReply(stored(`C${' '.repeat(2_000)}you soon`))).toBe('unknown');
  });
});

test.each([
  ['DELIVERED', 'delivered'],
  ['read', 'delivered'],
  ['undelivered', 'failed'],
  ['queued', 'sent'],
])('the gateway status "%s" means %s', (status, meaning) => {
  expect(parseInput(statusUpdateSchema, { providerId: 7, status })).toEqual({
    providerId: '7',
    status: meaning,
  });
});

test('C does not cancel a booking when another business texted last', () => {
  const base = { notifiedAt: null, createdAt: '2027-03-01T10:00:00.000Z' };
  const booking = {
    ...base,
    id: 'a',
    locationId: 'cafe',
    status: 'waiting',
    lastTextedAt: base.createdAt,
  };
  const visit = {
    ...base,
    id: 'b',
    locationId: 'clinic',
    status: 'served',
    lastTextedAt: '2027-03-02T10:00:00.000Z',
  };
  expect(routeReply([booking, visit], 'C')).toEqual({
    entry: booking,
    ambiguous: true,
    links: [booking],
  });
});
