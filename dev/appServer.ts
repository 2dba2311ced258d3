import { once } from 'node:events';
import { spawnExpo } from '../scripts/expo';
import { comesUp } from '../scripts/comesUp';
import type { Addresses } from './addresses';

export interface AppServer {
  /** Settles when it exits. */
  endedWell: Promise<boolean>;
  stop(): Promise<void>;
}

/** Runs Expo's development server, which builds the staff app and reloads it as it is edited. */
export function startAppServer(
  { lan, appPort, serverUrl }: Addresses,
  onReady: () => void,
): AppServer {
  const expo = spawnExpo(['start', '--port', String(appPort), lan ? '--lan' : '--localhost'], {
    env: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      // Otherwise it downloads a desktop debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const endedWell = once(expo, 'exit').then(() => expo.exitCode === 0);
  process.once('exit', () => expo.kill());
  void comesUp(expo, `http://localhost:${appPort}/status`).then((up) => up && onReady());

  return {
    endedWell,
    async stop() {
      expo.kill();
      await endedWell;
    },
  };
}
