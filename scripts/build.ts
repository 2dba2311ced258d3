// npm run build [-- FOLDER]. WEB_APP_DIR names a ready export of the web app.
import { cp, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { buildGuestAssets } from '../server/guest/build';
import { exportWebApp } from './expo';
import { precompress } from './precompress';
import { buildTasks, SERVER_BUNDLE } from './serverBundle';

const [outDir = 'dist'] = process.argv.slice(2);
const readyWebApp = process.env.WEB_APP_DIR;

for (const part of ['server', 'guest', 'web'])
  await rm(`${outDir}/${part}`, { recursive: true, force: true });
await build({
  ...SERVER_BUNDLE,
  entryPoints: ['server/src/main.ts'],
  outfile: `${outDir}/server/main.js`,
  logLevel: 'info',
});
await writeFile(`${outDir}/server/package.json`, JSON.stringify({ type: 'module' }));
await buildTasks(`${outDir}/server/tasks`);
await buildGuestAssets(`${outDir}/guest`);
await (readyWebApp
  ? cp(readyWebApp, `${outDir}/web`, { recursive: true })
  : exportWebApp(`${outDir}/web`));
await precompress(`${outDir}/web/_expo/static`);
await precompress(`${outDir}/guest`);
