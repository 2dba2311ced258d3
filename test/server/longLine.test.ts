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

test('of a crowd that joins at once, exactly as many get in as their address may', async () => {
  const { location } = await newBusiness(server, { joinsPerAddress: 7 });
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => postForm(location.joinUrl, { phone: uniquePhone() })),
  );
  const count = (wanted: number) => answers.filter(({ status }) => status === wanted).length;
  expect([count(303), count(429)]).toEqual([7, 13]);
});
