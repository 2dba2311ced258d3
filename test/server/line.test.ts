import { randomUUID } from 'node:crypto';
import { plusMinutes, toInstant } from '@turnlark/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createLineWriter } from '../../server/src/line/writer';
import { connectStaff, createApi, newBusiness, uniquePhone, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();
const otherServer = serverForFile({ beside: server });

const guestRecords = ({ location }) =>
  server.context.db.rows(
    'SELECT phone_e164, name, visit_count FROM guests WHERE account_id = $1 ORDER BY 1',
    [location.accountId],
  );

test('adds through two servers at once get distinct places and tickets', async () => {
  const { token, locationId, readLine } = await newBusiness(server);
  const apis = [server, otherServer].map(({ url }) => createApi(url, token));
  const added = await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      apis[index % 2].call('addEntry', { id: locationId, input: { phone: uniquePhone() } }),
    ),
  );
  const places = (entries) => Object.fromEntries(entries.map(({ id, position }) => [id, position]));
  expect(places(added)).toEqual(places((await readLine()).entries));
  expect(new Set(added.map((entry) => entry.ticket)).size).toBe(120);
});

test('two devices tapping Notify send one text, and the loser gets the entry', async () => {
  const { token, addGuest, readEntry } = await newBusiness(server);
  const { id } = await addGuest();
  const answers = await Promise.all(
    [server, otherServer].map(({ url }) =>
      createApi(url, token).send('actOnEntry', { id, input: { action: 'notify' } }),
    ),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
  expect(answers.find((answer) => answer.status === 409).body.entry).toMatchObject({
    id,
    status: 'notified',
  });
  expect((await readEntry(id)).messages.map((message) => message.kind)).toEqual(['join', 'ready']);
});

test('Ana and then Ben on one phone keep their own names', async () => {
  const business = await newBusiness(server);
  await business.addGuest({ name: 'Ana', phone: '(202) 555-0123' });
  await business.addGuest({ name: 'Ben', phone: '202.555.0123' });
  expect((await business.readLine()).entries.map((entry) => entry.name)).toEqual(['Ana', 'Ben']);
  expect(await guestRecords(business)).toEqual([
    { phone_e164: '+12025550123', name: 'Ben', visit_count: 2 },
  ]);
});

test('a corrected number leaves no record of the wrong one', async () => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest({ phone: '2025550111' });
  await business.api.call('editEntry', { id, input: { phone: '2025550112', name: 'Anna' } });
  expect(await guestRecords(business)).toEqual([
    { phone_e164: '+12025550112', name: 'Anna', visit_count: 1 },
  ]);
});

test('a repeated write is made once, and a reused key is refused', async () => {
  const { api, locationId, readLine } = await newBusiness(server);
  const add = { id: locationId, input: { phone: uniquePhone() }, idempotencyKey: 'add' };
  const [{ id }] = await Promise.all([1, 2, 3].map(() => api.call('addEntry', add)));
  const more = { id, input: { action: 'moreTime' }, idempotencyKey: 'more' };
  await api.call('actOnEntry', more);
  await api.call('actOnEntry', more);
  const reused = await api.send('actOnEntry', { ...more, input: { action: 'cancel' } });
  expect(reused.body.error.code).toBe('keyReused');
  expect((await readLine()).entries).toMatchObject([{ id, status: 'waiting', extraTimeMin: 10 }]);
});

test("a device-made id adds once, and cannot take over another account's entry", async () => {
  const [ours, theirs] = await Promise.all([newBusiness(server), newBusiness(server)]);
  const id = randomUUID();
  await ours.addGuest({ id });
  await ours.addGuest({ id });
  const taken = await theirs.api.send('addEntry', {
    id: theirs.locationId,
    input: { id, phone: uniquePhone() },
  });
  expect([taken.status, taken.body.entry]).toEqual([409, undefined]);
  expect((await ours.readLine()).entries).toMatchObject([{ id, name: 'Ana' }]);
});

test('a long line reads the same on a server that heard of its changes and on one that did not', async () => {
  const { token, locationId, addGuest, act, readLine } = await newBusiness(server);
  const added = await Promise.all(Array.from({ length: 510 }, () => addGuest({ noPhone: true })));
  const shown = ({ entries }) => entries.map(({ id, status, position }) => [id, status, position]);
  await readLine();
  await Promise.all([
    act(added[0].id, 'serve'),
    act(added[1].id, 'notify'),
    addGuest({ noPhone: true }),
  ]);
  const fresh = await createApi(otherServer.url, token).call('listEntries', { id: locationId });
  expect(shown(await readLine())).toEqual(shown(fresh));

  const unheard = createLineWriter({
    ...server.context,
    notices: { publish() {}, subscribe() {} },
  });
  await unheard.write({ locationId, actor: 'system', command: { type: 'endDay' } });
  expect((await readLine()).entries).toEqual([]);
});

test('history pages through every ended entry once, newest first', async () => {
  const { api, locationId, addGuest, act, readLine } = await newBusiness(server);
  await Promise.all(Array.from({ length: 70 }, async () => act((await addGuest()).id, 'serve')));
  const first = await readLine('done');
  const second = await api.call('listEntries', {
    id: locationId,
    input: { view: 'done', cursor: first.nextCursor },
  });
  const all = [...first.entries, ...second.entries];
  const times = all.map((entry) => entry.servedAt);
  expect([all.length, new Set(all.map((entry) => entry.id)).size, second.nextCursor]).toEqual([
    70,
    70,
    null,
  ]);
  expect(times).toEqual(times.toSorted().reverse());
});

test('positions from writes, from SQL and from the rules agree, and no revision is skipped', async () => {
  const business = await newBusiness(server);
  const device = await connectStaff(server, business);
  const step = fc.record({
    what: fc.constantFrom(
      'add',
      'addEarlier',
      'book',
      'arrive',
      'notify',
      'serve',
      'cancel',
      'restore',
    ),
    pick: fc.nat(1000),
  });
  const ids = [(await business.addGuest({ noPhone: true })).id];

  async function take({ what, pick }) {
    const now = toInstant(server.clock.now());
    const additions = {
      add: {},
      addEarlier: { madeAt: plusMinutes(now, -pick) },
      book: { appointmentAt: plusMinutes(now, pick % 2 ? 5 : 60) },
    };
    const { status, body } = await (additions[what]
      ? business.api.send('addEntry', {
          id: business.locationId,
          input: { noPhone: true, ...additions[what] },
        })
      : business.api.send('actOnEntry', { id: ids[pick % ids.length], input: { action: what } }));
    if (status === 201) ids.push(body.id);
    return body;
  }

  for (const steps of fc.sample(fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }), {
    seed: 11,
    numRuns: 14,
  })) {
    const answers = await Promise.all(steps.map(take));
    const line = await business.readLine();
    for (const answer of answers.filter(({ revision }) => revision === line.revision)) {
      const position = line.entries.find(({ id }) => id === answer.id)?.position ?? null;
      expect([answer.position, (await business.readEntry(answer.id)).position]).toEqual([
        position,
        position,
      ]);
    }
  }

  const { revision } = await business.readLine();
  const revisions = () =>
    device.events.filter(({ name }) => name !== 'heartbeat').map(({ payload }) => payload.revision);
  await waitUntil(() => revisions().includes(revision));
  expect(revisions()).toEqual(Array.from({ length: revision }, (_, index) => index + 1));
  device.close();
});
