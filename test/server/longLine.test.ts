import { expect, test } from 'vitest';
import { createApi, newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';
import { postForm } from './guestSupport';

const server = serverForFile();
const other = serverForFile({ beside: server });

test('answers hold the stored position in a long line, whichever server changed it', async () => {
  const { api, token, addGuest, act, readEntry } = await newBusiness(server);
  const added = await Promise.all(Array.from({ length: 130 }, () => addGuest({ noPhone: true })));
  const ids = added.sort((a, b) => a.position! - b.position!).map(({ id }) => id);
  const elsewhere = createApi(other.url, token);

  for (const [round, writer] of [api, api, elsewhere, api, elsewhere].entries()) {
    const [front, middle, back] = [ids[round]!, ids[60 + round]!, ids[120 + round]!];
    const changes = [
      () => writer.call('actOnEntry', { id: front, input: { action: 'serve' } }),
      () => writer.call('moveEntry', { id: back, input: { afterId: ids[30] } }),
      () => writer.call('actOnEntry', { id: front, input: { action: 'restore' } }),
      () => writer.call('moveEntry', { id: front, input: { afterId: ids[100] } }),
    ];
    for (const change of changes) {
      for (const { id, position } of [await change(), await act(middle, 'moreTime')])
        expect(position).toBe((await readEntry(id)).position);
    }
  }
  expect((await readEntry(ids[120]!)).history.at(-1)?.detail).toEqual({ from: 120, to: 31 });
});

test('a long line reads whole, and keeps its positions through a large bulk action', async () => {
  const { api, locationId, addGuest, act, readLine } = await newBusiness(server);
  const added = await Promise.all(
    Array.from({ length: 520 }, (_, index) =>
      addGuest({ name: `Zoë "]} ${index}`, noPhone: true }),
    ),
  );
  const ids = added.sort((a, b) => a.position! - b.position!).map(({ id }) => id);
  expect(await readLine()).toMatchObject({
    entries: added.map(({ id, name, position }) => ({ id, name, position })),
    serving: [],
    nextCursor: null,
  });

  expect((await act(ids[400]!, 'moreTime')).position).toBe(401);
  const entryIds = ids.filter((_, index) => index % 2);
  for (const [action, position] of [
    ['cancel', 201],
    ['restore', 401],
  ] as const) {
    await api.call('actInBulk', { id: locationId, input: { action, entryIds } });
    expect((await act(ids[400]!, 'moreTime')).position).toBe(position);
  }
});

test('of a crowd that joins at once, exactly as many get in as their address may', async () => {
  const { location } = await newBusiness(server, { joinsPerAddress: 7 });
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => postForm(location.joinUrl, { phone: uniquePhone() })),
  );
  const count = (wanted: number) => answers.filter(({ status }) => status === wanted).length;
  expect([count(303), count(429)]).toEqual([7, 13]);
});
