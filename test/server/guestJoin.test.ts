import { beforeAll, describe, expect, test } from 'vitest';
import { newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, postForm, textOf, tokenOf } from './guestSupport';

const ANA = { name: 'Ana', phone: '(202) 555-0123', partySize: '2' };

const server = serverForFile();

async function formKey(joinUrl: string) {
  return /name="key" value="(\w+)"/.exec((await openPage(joinUrl)).html)![1]!;
}

describe('joining', () => {
  test('the form tells how many wait and for how long, but no minutes on a long-term list', async () => {
    const daily = await newBusiness(server, { defaultServiceMin: 10 });
    await daily.addGuest();
    expect(textOf(await openPage(daily.location.joinUrl))).toContain(
      'Waiting now 1 Estimated wait 15–30 min',
    );
    const longTerm = await newBusiness(server, { longTerm: true });
    expect(textOf(await openPage(longTerm.location.joinUrl))).toContain(
      'Waiting now No one Join the line',
    );
  });

  test.each([
    ['', 'link'],
    ['?via=qr', 'qr'],
  ])('a bare POST to the link%s joins with source %s', async (query, source) => {
    const { location, readLine } = await newBusiness(server);
    const answer = await postForm(location.joinUrl + query, ANA);
    expect(answer.status).toBe(303);
    expect((await readLine()).entries).toMatchObject([
      { name: 'Ana', phone: '+12025550123', partySize: 2, source, guestUrl: answer.location },
    ]);
  });

  test('200 simultaneous joins get 200 distinct places', async () => {
    const { location, readLine } = await newBusiness(server);
    const answers = await Promise.all(
      Array.from({ length: 200 }, () =>
        postForm(location.joinUrl, { ...ANA, phone: uniquePhone() }),
      ),
    );
    const pages = await Promise.all(answers.map((answer) => openPage(answer.location)));
    const places = pages.map((page) => Number(/Your place in line (\d+)/.exec(textOf(page))?.[1]));
    expect(places.sort((a, b) => a - b)).toEqual(answers.map((_, index) => index + 1));
    expect(new Set((await readLine()).entries.map((entry) => entry.ticket)).size).toBe(200);
  });

  test('five simultaneous self-joins make one entry, and only one sees its link', async () => {
    const { location, readLine } = await newBusiness(server);
    const answers = await Promise.all(
      Array.from({ length: 5 }, () => postForm(location.joinUrl, ANA)),
    );
    const { entries } = await readLine();
    expect(entries).toHaveLength(1);
    const repeats = answers.filter((answer) => answer.location === null);
    expect(repeats).toHaveLength(4);
    for (const repeat of repeats) {
      expect(textOf(repeat)).toContain('texted your link again');
      expect(repeat.html).not.toContain(tokenOf(entries[0]!));
    }
  });

  test('one form survives a double tap, another guest, and a return after cancelling', async () => {
    const { location, readLine } = await newBusiness(server);
    const form = { ...ANA, key: await formKey(location.joinUrl) };
    const taps = await Promise.all([1, 2].map(() => postForm(location.joinUrl, form)));
    expect(taps.map((tap) => tap.status)).toEqual([303, 303]);
    expect(taps[0]!.location).toBe(taps[1]!.location);

    await postForm(location.joinUrl, { ...form, name: 'Ben' });
    await postForm(`${taps[0]!.location}/cancel`);
    const again = await postForm(location.joinUrl, form);
    expect((await readLine()).entries).toMatchObject([
      { name: 'Ben' },
      { name: 'Ana', guestUrl: again.location },
    ]);
  });
});

describe('a refused join', () => {
  test('shows each error at its field and keeps what was typed, as text', async () => {
    const { location } = await newBusiness(server, { name: '<i>Bar</i>' });
    const answer = await postForm(location.joinUrl, {
      name: '"><b>Ana',
      phone: '555-123-4567',
      partySize: '51',
    });
    expect(answer.status).toBe(400);
    expect(textOf(answer)).toContain(
      'Mobile number Enter a mobile number, such as (201) 555-0123. United States (+1)',
    );
    expect(textOf(answer)).toContain('Party size Enter a whole number from 1 to 50.');
    for (const kept of ['&quot;>&lt;b>Ana', '555-123-4567', '51'])
      expect(answer.html).toContain(`value="${kept}"`);
    expect(answer.html).not.toMatch(/<[bi]>/);
  });

  test.each([
    ['no body', undefined, 400],
    ['repeated fields', new URLSearchParams('name=a&name=b&phone=1&phone=2'), 400],
    ['an unknown channel', new URLSearchParams({ ...ANA, channel: 'pigeon' }), 400],
    ['a huge body', new URLSearchParams({ name: 'a'.repeat(1_100_000) }), 413],
  ])('answers %s with a page', async (_, body, status) => {
    const { location } = await newBusiness(server);
    const answer = await openPage(location.joinUrl, { method: 'POST', body });
    expect(answer.status).toBe(status);
    expect(answer.headers.get('content-type')).toContain('text/html');
  });

  test('names the limit per address, which staff hear of once and can raise at once', async () => {
    const { location, api } = await newBusiness(server, { joinsPerAddress: 2 });
    const join = () => postForm(location.joinUrl, { ...ANA, phone: uniquePhone() });
    const alerts: unknown[] = [];
    server.context.notices.subscribe('joinLimitHit', (alert) => alerts.push(alert));
    await Promise.all([join(), join()]);
    expect(alerts).toEqual([]);
    await Promise.all([join(), join()]);
    const refused = await join();
    expect(refused.status).toBe(429);
    expect(textOf(refused)).toContain('limit of 2 check-ins in 10 minutes');
    expect(alerts).toEqual([{ locationId: location.id }]);

    await api.call('updateLocation', { id: location.id, input: { joinsPerAddress: 3 } });
    expect((await join()).status).toBe(303);
    expect((await join()).status).toBe(429);
    expect(alerts).toHaveLength(2);
  });
});

describe('a 200 m geofence', () => {
  const HERE = { lat: '38.9', lng: '-77' };
  let joinUrl: string;
  beforeAll(async () => {
    joinUrl = (await newBusiness(server, { lat: 38.9, lng: -77, geofenceM: 200 })).location.joinUrl;
  });

  test.each<[Record<string, string>, string]>([
    [{}, 'Location is needed to join this line'],
    [{ lat: '', lng: '' }, 'Location is needed to join this line'],
    [{ lat: 'NaN', lng: '-77' }, 'position your phone sent is not valid'],
    [{ lat: '398.9', lng: '-77' }, 'position your phone sent is not valid'],
    [{ positionFailure: 'denied' }, 'Location is needed to join this line. Allow it'],
    [{ positionFailure: 'timedOut' }, 'took too long'],
    [{ positionFailure: 'needsHttps' }, 'HTTPS'],
    [{ ...HERE, accuracy: '3000' }, 'too imprecise'],
    [{ ...HERE, lat: '38.9019' }, 'about 220 m'],
    [{ ...HERE, lat: '38.909' }, 'about 1 km (0.6 mi) away'],
    [{ ...HERE, lat: '39.9', accuracy: '3000' }, 'about 111 km'],
  ])('refuses %j', async (position, message) => {
    const answer = await postForm(joinUrl, { ...ANA, ...position });
    expect(answer.status).toBe(403);
    expect(textOf(answer)).toContain(message);
  });

  test('lets in a guest just inside it', async () => {
    const answer = await postForm(joinUrl, { ...ANA, ...HERE, lat: '38.9017', accuracy: '40' });
    expect(answer.status).toBe(303);
  });
});
