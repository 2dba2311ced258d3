import { parseArgs } from 'node:util';
import { chooseAddresses } from './addresses';
import { serveApp } from './appServer';
import { claimDevDatabase } from './devDatabase';
import { startDevServer } from './devServer';
import { directions } from './directions';
import { runCommand } from './runCommand';

async function develop(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const addresses = await chooseAddresses(values.lan);
  const server = await startDevServer(addresses, await claimDevDatabase());
  const welcome = await directions(server.context, addresses);
  await serveApp('.', addresses, welcome).finally(() => server.close());
}

await runCommand(develop);
