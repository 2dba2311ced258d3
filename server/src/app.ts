import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import pTimeout from 'p-timeout';
import type { DestinationStream } from 'pino';
import { startGuestChannel } from '../guest/channel';
import { startDisplayChannel } from '../guest/display/channel';
import { startAlerts } from './alerts/startAlerts';
import type { ServerContext } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { openPool } from './db/pool';
import { startWatchdog } from './db/watchdog';
import { createHttpServer } from './http/createHttpServer';
import { drain } from './http/drain';
import { mountSite, type Additions } from './http/site';
import { startJobs } from './jobs/worker';
import { createLiveLines } from './line/liveLines';
import { startWaking } from './line/waking';
import { createLineWriter } from './line/writer';
import { createLog } from './log';
import type { Parts } from './parts';
import { createNoticeBus } from './realtime/noticeBus';
import { createSocketServer, openAdapterPool } from './realtime/socketServer';
import { startStaffChannel } from './realtime/staffChannel';
import type { Settings } from './settings';
import { startSender } from './texts/sender';

const SHARED_POOL_SIZE = 4;
const FAILED_START_MS = 5_000;
/** A whole crowd reconnects at once after a restart. The system may allow fewer. */
const BACKLOG = 20_000;

interface ServerOptions extends Additions {
  /** Standard output unless given. */
  logTo?: DestinationStream;
}

export interface RunningServer {
  context: ServerContext;
  httpServer: HttpServer;
  port: number;
  /** Lets running work finish, then frees everything. Safe to call twice. */
  close(): Promise<void>;
}

/** Migrates the database, starts the background work and listens. */
export async function startServer(
  settings: Settings,
  parts: Parts,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const log = createLog(settings.logLevel, options.logTo);
  const stops: (() => unknown)[] = [];

  async function stopInReverse(): Promise<void> {
    for (const stop of stops.toReversed()) {
      try {
        await stop();
      } catch (err) {
        log.error({ err }, 'A part did not stop cleanly');
      }
    }
  }

  try {
    const db = openDatabase(settings.databaseUrl);
    stops.push(() => db.sequelize.close());
    log.debug('Migrating the database');
    await migrate(db.sequelize);
    stops.push(startWatchdog(settings.databaseUrl, log));

    const pool = openPool(settings.databaseUrl, log, SHARED_POOL_SIZE);
    const adapterPool = openAdapterPool(settings.databaseUrl, log);
    stops.push(() => Promise.all([pool.end(), adapterPool.end()]));

    const app = express();
    const httpServer = createHttpServer(app);
    const io = createSocketServer(httpServer, adapterPool, log);
    stops.push(() => drain(httpServer, io));

    const base = { settings, parts, log, db, pool, notices: createNoticeBus(io, log) };
    const context: ServerContext = {
      ...base,
      line: createLineWriter(base),
      liveLines: createLiveLines(base),
    };
    mountSite(app, context, options);
    stops.push(
      startStaffChannel(context, io),
      startGuestChannel(context, io),
      startDisplayChannel(context, io),
      startAlerts(context),
    );
    stops.push(await startJobs(context));

    await once(httpServer.listen(settings.port, settings.host, BACKLOG), 'listening');
    stops.push(startSender(context), startWaking(context));

    let closing: Promise<void> | undefined;
    const { port } = httpServer.address() as AddressInfo;
    return { context, httpServer, port, close: () => (closing ??= stopInReverse()) };
  } catch (error) {
    // A part that was still connecting may never finish closing, which must not hide the cause.
    await pTimeout(stopInReverse(), { milliseconds: FAILED_START_MS, message: false });
    throw error;
  }
}
