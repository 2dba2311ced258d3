import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { draftSent, draftTyped } from '@/store/draftsSlice';
import { selfJoin } from '../server/checkInSupport';
import { addMember, newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openApp } from './device';

const server = serverForFile();

const draft = (entryId: string, body: string) => ({ entryId, body, idempotencyKey: randomUUID() });

test('a message waits for the guest to be added, and trying it again texts once', async () => {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  const ana = await app.add('Ana');
  const hello = draft(ana.id, 'Hello');
  await app.actions.message(ana, hello);
  await app.actions.message(ana, hello);
  const { messages } = await business.readEntry(ana.id);
  expect(messages.filter(({ kind }) => kind === 'custom')).toHaveLength(1);
});

test('words typed during a send are kept, but not for the next member', async () => {
  const business = await newBusiness(server);
  const { store, session } = (await openApp(server, business)).engine;
  store.dispatch(draftTyped(draft('ana', 'Yes. See you')));
  store.dispatch(draftSent(draft('ana', 'Yes.')));
  expect(store.getState().drafts.byEntry).toMatchObject({ ana: { body: 'See you' } });

  await session.begin((await addMember(server, business, 'host')).token);
  expect(store.getState().drafts.byEntry).toEqual({});
});

test('anonymizing takes a guest out of drafts and alerts', async () => {
  const business = await newBusiness(server);
  const { store } = (await openApp(server, business)).engine;
  const held = () => JSON.stringify(store.getState());
  const { id } = (await selfJoin(server, business, { name: 'Zelda' })).entries[0]!;
  await expect.poll(held).toContain('Zelda');
  store.dispatch(draftTyped(draft(id, 'Dear Zelda')));
  await business.act(id, 'anonymize');
  await expect.poll(held).not.toContain('Zelda');
});
