import { parseArgs } from 'node:util';
import { chooseAddresses } from './addresses';
import { startAppServer } from './appServer';
import { claimDevDatabase } from './devDatabase';
import { startDevServer } from './devServer';
import { directions } from './directions';
import { SetupProblem } from './SetupProblem';

/** Keeps listening, because Ctrl-C arrives from the terminal and again through npm. */
function askedToStop(): Promise<true> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(true));
  });
}

async function develop(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const addresses = await chooseAddresses(values.lan);
  const server = await startDevServer(addresses, await claimDevDatabase());
  const welcome = await directions(server.context, addresses);
  const app = startAppServer(addresses, () => console.log(welcome));

  const onPurpose = await Promise.race([askedToStop(), app.endedWell]);
  await Promise.all([app.stop(), server.close()]);
  if (!onPurpose) throw new SetupProblem("Expo's development server stopped. It says why above.");
}

try {
  await develop();
  process.exit(0);
} catch (error) {
  console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
  process.exit(1);
}
