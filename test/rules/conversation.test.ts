import { readReply } from '@turnlark/rules/texts/replies';
import { expect, test } from 'vitest';
import { memoryLine } from './memoryLine';

test.each([
  ['y ', 'confirm'],
  ['Yes!', 'confirm'],
  ['１', 'confirm'],
  ['"Y"', 'confirm'],
  ['c.', 'cancel'],
  ['Cancel', 'cancelQuietly'],
  [' More\n', 'more'],
  ['opt out', 'stop'],
  ["Don't cancel", 'unknown'],
  ['yes but 3 more', 'unknown'],
  ['11', 'unknown'],
  ['', 'unknown'],
])('the reply %j means %s', (body, meaning) => {
  expect(readReply(body)).toBe(meaning);
});

test('a reply that changes nothing is left for staff to read', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  line.reply(ana, 'Y');
  line.reply(ana, 'Is there parking?');
  line.reply(ana, 'C', true);
  expect(line.get(ana)).toMatchObject({ status: 'waiting', unreadReplies: 3 });
});

test('C is answered and CANCEL is not', () => {
  const line = memoryLine();
  const [ana, ben] = [line.add('Ana'), line.add('Ben')];
  line.reply(ana, 'C');
  line.reply(ben, 'CANCEL');
  expect(line.names()).toEqual([]);
  expect([line.texts(ana).length, line.texts(ben).length]).toEqual([2, 1]);
});

test.each([
  ['Ana', 'Hi Ana, you'],
  ['', 'Hi, you'],
  ['{link}', 'Hi {link}, you'],
  ['https://bad.example/x', 'Hi https bad example x, you'],
  ['Call 900-555-0123', 'Hi Call, you'],
  ['Dr. Wolfeschlegelsteinhausenbergerdorff', 'Hi Dr. Wolfeschlegelsteinha, you'],
])('the name %j goes into a text as plain, short text', (name, expected) => {
  const line = memoryLine();
  expect(line.texts(line.add(name))[0].body).toContain(expected);
});

test('a booking is texted in local time, in plain characters', () => {
  const line = memoryLine();
  const [{ body }] = line.texts(line.add('Ana', { appointmentAt: '2027-03-01T20:30:00Z' }));
  expect(body).toContain('Mon, Mar 1, 1:30 PM');
  expect(body).toMatch(/^[ -~]+$/);
});

test('an SMS that replaces a timed-out WhatsApp text can fail too, and a reply does not hide that', () => {
  const line = memoryLine({ whatsappEnabled: true });
  const ana = line.add('Ana', { channel: 'whatsapp' });
  const [{ id: messageId }] = line.texts(ana);
  for (const failure of ['outcomeUnknown', 'undelivered', 'outcomeUnknown'])
    line.run({ type: 'report', reports: [{ messageId, status: 'failed', failure }] });
  line.reply(ana, 'How long?');
  expect(line.texts(ana)).toMatchObject([{ channel: 'sms', status: 'failed' }]);
  expect(line.get(ana)).toMatchObject({ lastMessageStatus: 'failed', unreadReplies: 1 });
});
