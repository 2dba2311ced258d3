import { DAY_MS } from '@turnlark/rules/time';
import { expect, test } from 'vitest';
import { editsMade } from '@/store/editsSlice';
import { refusalKept } from '@/store/refusedSlice';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openApp, type App } from './device';

const server = serverForFile();

const stored = ({ disk }: App) =>
  [...disk.storage.values()]
    .filter((row) => row.includes('"Ana"'))
    .map((row) => JSON.parse(row).id)
    .sort();

/** An app whose adds never arrive, and a way to leave copies of one behind. */
async function withUnsentGuest() {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  app.network.carryCall = ({ route }, send) =>
    route === 'addEntry' ? new Promise(() => {}) : send();
  void app.add('Ana');
  await expect.poll(app.pending).toHaveLength(1);
  const edit = app.pending()[0]!;
  async function leave(id: string, memberId: string, daysOld = 0) {
    const copy = {
      ...edit,
      id,
      memberId,
      madeAt: new Date(Date.now() - daysOld * DAY_MS).toISOString(),
    };
    app.engine.store.dispatch(editsMade([copy]));
    app.engine.store.dispatch(
      refusalKept({ ...copy, id: `${id} refused`, problem: { code: 'forbidden' } }),
    );
    await app.engine.flush();
  }
  return { business, app, edit, leave };
}

test("deleting the account drops its team's pending and refused edits", async () => {
  const { business, app, edit, leave } = await withUnsentGuest();
  await leave('own', edit.memberId);
  await leave('theirs', 'a colleague');
  const remove = (password: string) =>
    app.engine.services.api.call('deleteAccount', {
      input: { confirmation: 'Juniper Kitchen', password },
    });
  await expect(remove('a guess')).rejects.toMatchObject({ status: 400 });
  await app.engine.flush();
  expect(stored(app)).toHaveLength(5);
  await remove(business.password);
  await expect.poll(() => stored(app)).toEqual([]);
});

test("only another member's edits expire after 30 days", async () => {
  const { business, app, edit, leave } = await withUnsentGuest();
  await leave('own', edit.memberId, 31);
  await leave('recent', 'a colleague', 29);
  await leave('stale', 'a colleague', 31);
  app.close();
  const again = await openApp(server, business, { disk: app.disk, offline: true });
  await expect
    .poll(() => stored(again))
    .toEqual([edit.id, 'own', 'own refused', 'recent', 'recent refused']);
});
