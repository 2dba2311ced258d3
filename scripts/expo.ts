import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { addServiceWorker } from './serviceWorker';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI with no need for a network or an Expo account. */
export function spawnExpo(args: string[], options: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: PROJECT_ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...options.env },
  });
}

/** Builds the staff web app. It talks to whichever server serves it. */
export async function exportWebApp(outputDir: string): Promise<void> {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDir], {
    env: { EXPO_PUBLIC_SERVER_URL: '', NODE_ENV: 'production' },
  });
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('The web app did not build. Expo says why above.');
  await addServiceWorker(resolve(PROJECT_ROOT, outputDir));
}
