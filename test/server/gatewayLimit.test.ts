import { expect, test } from 'vitest';
import { claimOverdue } from '../../server/src/texts/queue';
import { newBusiness, waitUntil } from '../support';
import { createScriptedGateway, settledThread, startOwnServer } from './texting';

/** A backlog on a limited SMS gateway that hands out no slot until `open` is called. */
async function queueCrowd(size: number, perSecond: number) {
  const gateway = { ...createScriptedGateway(), channels: { sms: { perSecond }, whatsapp: {} } };
  const server = await startOwnServer({ parts: { gateway } });
  const { db } = server.context;
  const business = await newBusiness(server, { whatsappEnabled: true });
  const holding = await db.sequelize.transaction();
  await db.rows('SELECT FROM send_timetables FOR UPDATE', [], holding);
  const crowd = await Promise.all(Array.from({ length: size }, () => business.addGuest()));
  return { gateway, server, db, business, crowd, open: () => holding.commit() };
}

test('two servers together keep to the limit, and send each text once', async () => {
  const { gateway, server, crowd, open } = await queueCrowd(41, 20);
  await startOwnServer({ beside: server, parts: { gateway } });
  const openedAt = performance.now();
  await open();
  await waitUntil(() => gateway.sent.length === crowd.length);
  // A busy machine can only make this longer.
  expect(performance.now() - openedAt).toBeGreaterThan(2_000);
  expect(crowd.map((guest) => gateway.sentTo(guest).length)).toEqual(crowd.map(() => 1));
});

test('a backlog is overtaken by a ready text, another account and another channel', async () => {
  const { gateway, server, business, open } = await queueCrowd(100, 10);
  const ana = await business.act((await business.addGuest()).id, 'notify');
  const neighbour = await newBusiness(server);
  const ben = await neighbour.addGuest();
  const cy = await business.addGuest({ channel: 'whatsapp' });
  await settledThread(business, cy);
  await open();

  expect(await settledThread(business, ana)).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
  expect(await settledThread(neighbour, ben)).toMatchObject([{ status: 'sent' }]);
  expect(gateway.sent.slice(0, 2)).toMatchObject([
    { to: cy.phone },
    { to: ana.phone, kind: 'join' },
  ]);
  expect(gateway.sent.length).toBeLessThan(100);
});

test('texts that are skipped use up no slots', async () => {
  const { gateway, business, crowd, open } = await queueCrowd(10, 0.1);
  await Promise.all(crowd.map(({ id }) => business.act(id, 'cancel')));
  const ana = await business.addGuest();
  await open();
  expect(await settledThread(business, ana)).toMatchObject([{ status: 'sent' }]);
  expect(gateway.sent).toHaveLength(1);
});

test('a server that sent none of a slow backlog fails it only once it has stalled', async () => {
  const { db, open } = await queueCrowd(10, 0.5);
  await db.rows(`UPDATE messages SET queued_at = now() - interval '1 hour'`);
  await open();
  await waitUntil(
    async () => (await db.rows('SELECT 1 FROM send_timetables WHERE moving_until > now()')).length,
  );
  const search = { abandoned: false, unsent: true, exceptIds: [], movingLocationIds: [] };
  expect(await claimOverdue(db, search)).toEqual([]);

  await waitUntil(async () => {
    await db.rows('UPDATE send_timetables SET moving_until = now()');
    return (await claimOverdue(db, search)).length > 0;
  });
});
