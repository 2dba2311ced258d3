import { fileURLToPath } from 'node:url';
import { ConnectionError } from 'sequelize';
import { createHttpGateway } from './adapters/httpGateway';
import { createSmtpMailer } from './adapters/smtpMailer';
import { startServer } from './app';
import { readSettings, SettingsError } from './settings';

const SHUTDOWN_DEADLINE_MS = 25_000;

/** This file is built to dist/server/main.js. */
function builtFolder(name: string): string {
  return fileURLToPath(new URL(`../${name}`, import.meta.url));
}

/** Says which setting to look at, where one is to blame. */
function explain(error: unknown): unknown {
  if (error instanceof SettingsError) return error.message;
  if (error instanceof ConnectionError) return `DATABASE_URL does not answer: ${error.message}`;
  const { syscall, message } = error as NodeJS.ErrnoException;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return `HOST and PORT cannot be used: ${message}`;
  return error;
}

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const gateway = createHttpGateway(settings, process.env);
  const server = await startServer(settings, {
    gateway,
    mailer: settings.smtp && createSmtpMailer(settings.smtp),
    clock: Date.now,
    guestAssetsDir: builtFolder('guest'),
    tasksDir: builtFolder('server/tasks'),
    webAppDir: builtFolder('web'),
  });
  const { log } = server.context;

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      log.info({ signal }, 'Stopping');
      setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS);
      void server.close().then(() => process.exit(0));
    });
  }
  log.info({ host: settings.host, port: server.port }, `Turnlark is at ${settings.publicUrl}`);
  if (!gateway) log.warn('Neither GATEWAY_PROFILE nor GATEWAY_URL is set, so texts will fail');
  if (!settings.smtp) log.warn('SMTP_URL is not set, so no links or invites will be mailed');
  if (!settings.gatewayToken) log.warn('GATEWAY_TOKEN is not set, so replies will be refused');
}

serve().catch((error: unknown) => {
  console.error('Turnlark could not start.');
  console.error(explain(error));
  process.exit(1);
});
