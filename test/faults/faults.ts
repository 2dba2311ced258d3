import assert from 'node:assert/strict';
import { countWrongClients } from './audit';
import type { Load } from './load';
import type { Fault } from './play';
import type { ServerProcess } from './serverProcess';
import { eventually, type Stage } from './stage';

const LISTENING = `query ILIKE 'listen %'`;

async function restart(server: ServerProcess, load: Load) {
  await load.goesOn(server);
  await server.start();
}

async function keepDatabaseAway({ links }: Stage, { hosts }: Load) {
  for (const link of links) link.cut();
  await eventually(() => hosts.every((host) => !host.isOnline() && host.pending().length >= 10));
  for (const link of links) link.mend();
}

export const killMidSend: Fault = async (stage, load) => {
  const server = await stage.catchSending();
  await server.kill();
  stage.gateway.resume();
  await restart(server, load);
};

export const killMidWrite: Fault = async (stage, load) => {
  await restart(await stage.catchWriting((server) => server.kill()), load);
};

/** The change is stored, but its device is never told, and sends it again. */
export const killAtCommit: Fault = async (stage, load) => {
  const server = await stage.catchWriting();
  await server.link.nextCommit();
  await server.kill();
  await restart(server, load);
};

export const stopMidSend: Fault = async (stage, load) => {
  const server = await stage.catchSending();
  const stopped = server.stop();
  await load.goesOn(server);
  stage.gateway.resume();
  await stopped;
  await server.start();
};

export const restartTogether: Fault = async (stage) => {
  await Promise.all(stage.servers.map((server) => server.stop()));
  await stage.startTogether();
};

export const cutConnections: Fault = async (stage, load) => {
  await stage.catchSending();
  await stage.catchWriting(() => stage.links.forEach((link) => link.cut()));
  stage.gateway.resume();
  await keepDatabaseAway(stage, load);
};

/** As when PostgreSQL restarts: it says goodbye on each connection, then takes none for a while. */
export const endConnections: Fault = async (stage, load) => {
  await stage.catchWriting(async () => stage.terminate(await stage.backends()));
  await keepDatabaseAway(stage, load);
};

export const blackHoleConnections: Fault = async ({ links }) => {
  for (const link of links) link.blackHole();
  await eventually(() => !links.some((link) => link.hasDeadWire()));
  for (const link of links) link.mend();
};

/** PostgreSQL gives up on one connection in mid-write, and word of that never arrives. */
export const loseOneConnection: Fault = async (stage) => {
  await stage.catchWriting(({ link }, pid) => {
    link.silence([pid]);
    return stage.terminate([pid]);
  });
};

export const freezeWithLock: Fault = async (stage, load) => {
  const server = await stage.catchWriting(({ freeze }) => freeze());
  await load.goesOn(server);
  server.thaw();
};

export const cutOffWithLock: Fault = async (stage, load) => {
  const server = await stage.catchWriting(({ link }) => link.blackHole());
  await load.goesOn(server);
  server.link.mend();
};

/** Clients must come right while no notice arrives, and notices must flow again after the cut. */
export const cutListening: Fault = async (stage, load) => {
  const listeners = await stage.backends(LISTENING);
  assert.ok(listeners.length >= stage.servers.length);
  for (const link of stage.links) link.silence(listeners);
  await load.goesOn();
  load.pause();
  await eventually(async () => (await countWrongClients(stage, load)) === 0);
  load.resume();
  await stage.terminate(listeners);
};

/** The gateway, the SMTP server and the webhook receiver hang, until each has been given up on. */
export const hangPeers: Fault = async ({ gateway, webhooks, sql }, load) => {
  const { api, email, locationId } = load.business;
  gateway.hang();
  webhooks.hang();
  const mailed = api.send('requestSignInLink', { input: { email } });
  await eventually(() => gateway.unanswered().length && webhooks.unanswered().length);
  await load.goesOn();

  assert.equal((await mailed).body.error.code, 'linkMailFailed');
  await eventually(async () => {
    const { rowCount } = await sql.query(
      `SELECT FROM messages JOIN webhook_deliveries delivery USING (location_id)
       WHERE location_id = $1 AND messages.status = 'failed' AND delivery.failure = 'timedOut'`,
      [locationId],
    );
    return rowCount;
  });
  gateway.resume();
  webhooks.resume();
};
