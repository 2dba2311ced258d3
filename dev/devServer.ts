import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { LINK_PATHS } from '@turnlark/rules/mailedLinks';
import { MINUTE_MS } from '@turnlark/rules/time';
import cors from 'cors';
import { Router } from 'express';
import { buildTemporaryTasks } from '../scripts/serverBundle';
import { buildGuestAssets } from '../server/guest/build';
import { startServer } from '../server/src/app';
import type { ServerContext } from '../server/src/context';
import { repeat } from '../server/src/jobs/repeat';
import type { Parts } from '../server/src/parts';
import { readSettings, type Settings } from '../server/src/settings';
import type { Addresses } from './addresses';
import { loadBusiness } from './demo/loadBusiness';
import { refreshDemo } from './demo/refreshDemo';
import { Handset } from './phone/Handset';
import { readStoredTexts } from './phone/queries';
import { buildPhonePage, phoneRoutes } from './phone/routes';
import { PHONE_PATH } from './phone/types';
import { callBack } from './standIns/callbacks';
import { createRecordingGateway } from './standIns/gateway';
import { createRecordingMailer } from './standIns/mailer';
import { createLoggingNotifier } from './standIns/notifier';

const DELIVERY_MS = 800;
const REFRESH_MS = 30 * MINUTE_MS;

/** Mailed links name the server, but open screens of the staff app. */
const APP_PATHS = [
  '/',
  ...[...Object.values(LINK_PATHS), '/invite'].map((path) => `${path}/:token`),
];

export interface DevServer {
  context: ServerContext;
  close(): Promise<void>;
}

function devSettings(addresses: Addresses, databaseUrl: string): Settings {
  return readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: addresses.serverUrl,
    HOST: addresses.listenHost,
    PORT: String(addresses.serverPort),
    SECRET_KEY: 'a key for development and nothing else',
    GATEWAY_TOKEN: 'dev-gateway-token',
    OPEN_SIGN_UP: 'true',
    WEBHOOK_ALLOW_ADDRESSES: '127.0.0.1,::1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  });
}

function standIns(
  settings: Settings,
  handset: Handset,
): Pick<Parts, 'gateway' | 'mailer' | 'notifier'> {
  return {
    gateway: createRecordingGateway(({ to, channel, body, providerId }) => {
      handset.addText({ phone: to, fromGuest: false, channel, body });
      sleep(DELIVERY_MS)
        .then(() => callBack(settings, '/status', { providerId, status: 'delivered' }))
        // The server has stopped meanwhile, and the text stays "sent".
        .catch(() => undefined);
    }),
    mailer: createRecordingMailer((mail) => handset.addMail(mail)),
    notifier: createLoggingNotifier(console.log),
  };
}

/** Resolves after the first refresh, with the function that stops the later ones. */
function keepDemoFresh(context: ServerContext, handset: Handset): Promise<() => Promise<void>> {
  async function refresh(): Promise<void> {
    await refreshDemo(context);
    handset.setTexts(await readStoredTexts(context.db));
  }
  return new Promise((resolve) => {
    const stop = repeat(context.log, REFRESH_MS, (): Promise<void> =>
      refresh().finally(() => resolve(stop)),
    );
  });
}

/** The real server with stand-ins handed in, the demo business, and the guest's phone. */
export async function startDevServer(
  addresses: Addresses,
  databaseUrl: string,
): Promise<DevServer> {
  const settings = devSettings(addresses, databaseUrl);
  const handset = new Handset();
  const builtDir = await mkdtemp(join(tmpdir(), 'turnlark-dev-'));
  const guestAssetsDir = join(builtDir, 'guest');
  const phoneDir = join(builtDir, 'phone');
  const [tasksDir] = await Promise.all([
    buildTemporaryTasks(),
    buildGuestAssets(guestAssetsDir),
    buildPhonePage(phoneDir),
  ]);

  // In production the app and the API share an origin. Here Expo serves the app.
  const appOrigins = [
    addresses.appUrl,
    ...['localhost', '127.0.0.1'].map((host) => `http://${host}:${addresses.appPort}`),
  ];
  const { context, close } = await startServer(
    settings,
    { ...standIns(settings, handset), clock: Date.now, guestAssetsDir, tasksDir },
    {
      before: (server) =>
        Router()
          .use(cors({ origin: appOrigins, maxAge: 600, exposedHeaders: 'Content-Disposition' }))
          .use(PHONE_PATH, phoneRoutes(server, handset, phoneDir))
          .get(APP_PATHS, (request, response) =>
            response.redirect(addresses.appUrl + request.path),
          ),
    },
  );

  await loadBusiness(context.db);
  const stopRefreshing = await keepDemoFresh(context, handset);

  return {
    context,
    async close() {
      await stopRefreshing();
      await close();
      for (const folder of [builtDir, tasksDir]) await rm(folder, { recursive: true, force: true });
    },
  };
}
