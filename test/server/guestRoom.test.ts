import { expect, test } from 'vitest';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, postForm, textOf, tokenOf } from './guestSupport';

const server = serverForFile();

test.each([
  [[], 'Your place in line 1 You’re next About 7–15 min', true],
  [['notify'], 'It’s your turn Ticket 1', true],
  [['notify', 'confirm'], 'See you in a moment', true],
  [['start'], 'You’re being served', false],
  [['serve'], 'Thanks for coming', false],
  [['cancel'], 'Your place was cancelled', false],
  [['noShow'], 'We missed you', false],
])('after %j the room says "%s"', async (actions, words, canCancel) => {
  const { addGuest, act } = await newBusiness(server, { defaultServiceMin: 10 });
  const guest = await addGuest();
  for (const action of actions) await act(guest.id, action);
  const text = textOf(await openPage(guest.guestUrl));
  expect(text).toContain(words);
  expect(text.includes('Cancel my place')).toBe(canCancel);
});

test("a booking shows its time in the location's zone, and no place", async () => {
  const { addGuest } = await newBusiness(server, { tz: 'Asia/Tokyo' });
  const day = new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10);
  const guest = await addGuest({ appointmentAt: `${day}T10:30:00Z` });
  expect(textOf(await openPage(guest.guestUrl))).toMatch(
    /You’re booked .* 7:30 PM .* Cancel my booking/,
  );
});

test('a long-term list shows a place but no minutes, and promises no text without a phone', async () => {
  const { addGuest } = await newBusiness(server, { longTerm: true });
  const text = textOf(await openPage((await addGuest({ noPhone: true })).guestUrl));
  expect(text).toContain('Your place in line 1 You’re next Joined');
  expect(text).toContain('Keep this page open');
});

test('opening any texted link changes nothing', async () => {
  const { addGuest, act, readEntry } = await newBusiness(server);
  const { id } = await addGuest();
  await act(id, 'notify');
  const before = await readEntry(id);
  const links = before.messages.flatMap((message) => message.body.match(/http\S+\w/g) ?? []);
  expect(links).toContain(before.guestUrl);
  for (const link of links)
    for (const suffix of ['', '?ask=cancel', '/cancel'])
      for (const method of ['GET', 'HEAD']) await openPage(link + suffix, { method });
  const after = await readEntry(id);
  expect(after).toMatchObject({ status: 'notified', history: before.history });
  expect(after.messages).toHaveLength(before.messages.length);
});

test('Cancel counts once, as the guest, and not after service has begun', async () => {
  const { addGuest, act, readEntry } = await newBusiness(server);
  const [leaving, seated] = [await addGuest(), await addGuest()];
  await act(seated.id, 'start');
  const answers = await Promise.all(
    [leaving, leaving, seated].map((guest) => postForm(`${guest.guestUrl}/cancel`)),
  );
  expect(answers.map((answer) => answer.status)).toEqual([303, 303, 303]);
  const { history } = await readEntry(leaving.id);
  expect(history.filter((event) => event.action === 'cancel')).toMatchObject([{ actor: 'guest' }]);
  expect((await readEntry(seated.id)).status).toBe('serving');
});

test.each(['/w/nobody', '/w/%00', '/w/%E0%A4', '/w', '/j/nowhere', '/j/%00', '/j/a/b'])(
  '%s is an unknown link',
  async (path) => {
    const answer = await openPage(server.url + path);
    expect(answer.status).toBe(404);
    expect(textOf(answer)).toContain('This link doesn’t work');
  },
);

test('a link stays out of caches, referrers and the log', async () => {
  const { addGuest, location } = await newBusiness(server);
  const guest = await addGuest();
  for (const url of [guest.guestUrl, location.joinUrl]) {
    const { headers } = await openPage(url);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none';script-src 'self';",
    );
  }
  expect(server.logs.join()).not.toContain(tokenOf(guest));
});
