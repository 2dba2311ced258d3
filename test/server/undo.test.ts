import { afterEach, expect, test } from 'vitest';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { createScriptedGateway, settledThread } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });
afterEach(() => server.clock.reset());

test.each([
  ['serve', []],
  ['serve', ['notify']],
  ['noShow', ['notify']],
  ['cancel', ['notify', 'confirm']],
  ['serve', ['notify', 'start']],
  ['cancel', ['start']],
])('undoing %s after %j leaves the guest as they were, with no new text', async (ending, steps) => {
  const business = await newBusiness(server, { followupDelayMin: 30 });
  const { id } = await business.addGuest();
  for (const step of steps) {
    server.clock.advanceMinutes(1);
    await settledThread(business, await business.act(id, step));
  }
  await settledThread(business, { id });
  const before = await business.readEntry(id);

  server.clock.advanceMinutes(1);
  await business.act(id, ending);
  await business.act(id, 'restore', { restoreTo: before.status });
  const after = await business.readEntry(id);
  expect(after).toEqual({ ...before, history: after.history, revision: after.revision });
});

test('a booking that was started early is being served again, with its ticket', async () => {
  const { addGuest, act } = await newBusiness(server);
  const { id } = await addGuest({ appointmentAt: '2099-03-05T18:00' });
  const { ticket, joinedAt } = await act(id, 'start');
  await act(id, 'serve');
  expect(await act(id, 'restore', { restoreTo: 'serving' })).toMatchObject({
    status: 'serving',
    ticket,
    joinedAt,
  });
});

test('Restore goes to waiting, and so does an undo to a status that was never reached', async () => {
  const { addGuest, act } = await newBusiness(server);
  const { id } = await addGuest();
  for (const restoreTo of ['notified', 'confirmed', 'serving']) {
    await act(id, 'cancel');
    expect((await act(id, 'restore', { restoreTo })).status).toBe('waiting');
  }
  for (const action of ['notify', 'start', 'serve']) await act(id, action);
  await expect(act(id, 'restore', { restoreTo: 'cancelled' })).rejects.toThrow('400');
  expect(await act(id, 'restore')).toMatchObject({ status: 'waiting', startedAt: null });
});

test.each(['notified', 'confirmed'])(
  'a guest whose ready text was dropped meanwhile comes back waiting, not %s',
  async (restoreTo) => {
    const business = await newBusiness(server);
    const release = gateway.hold();
    const ana = await business.addGuest();
    await business.act(ana.id, 'notify');
    await business.api.call('sendMessage', { id: ana.id, input: { body: 'By the door' } });
    await business.act(ana.id, 'cancel');
    release();
    await settledThread(business, ana);
    expect((await business.act(ana.id, 'restore', { restoreTo })).status).toBe('waiting');
  },
);
