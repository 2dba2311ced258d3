import { once } from 'node:events';
import { spawnExpo } from '../scripts/expo';
import { comesUp } from '../scripts/comesUp';
import type { Addresses } from './addresses';
import { SetupProblem } from './SetupProblem';

/** Keeps listening, because Ctrl-C arrives from the terminal and again through npm. */
function askedToStop(): Promise<true> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(true));
  });
}

/** Runs Expo's development server until Ctrl-C. It builds the staff app and reloads it on edits. */
export async function serveApp(
  projectDir: string,
  { lan, appPort, serverUrl }: Addresses,
  welcome: string,
): Promise<void> {
  const host = lan ? '--lan' : '--localhost';
  const expo = spawnExpo(['start', projectDir, '--port', String(appPort), host], {
    env: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      // Otherwise it downloads a desktop debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
  const endedWell = once(expo, 'exit').then(() => expo.exitCode === 0);
  process.once('exit', () => expo.kill());
  void comesUp(expo, `http://localhost:${appPort}/status`).then((up) => up && console.log(welcome));

  const onPurpose = await Promise.race([askedToStop(), endedWell]);
  expo.kill();
  await endedWell;
  if (!onPurpose) throw new SetupProblem("Expo's development server stopped. It says why above.");
}
