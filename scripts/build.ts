// npm run build [-- FOLDER]. WEB_APP_DIR names a ready export of the web app.
import { existsSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import rulesPackage from '../rules/package.json';
import { buildGuestAssets } from '../server/guest/build';
import serverPackage from '../server/package.json';
import { exportWebApp } from './expo';

// Packages load as installed. Only the rules, which are TypeScript source, go into the bundle, and
// any package that npm put inside server/, where dist/ would not find it.
const installedPackages = Object.keys({
  ...serverPackage.dependencies,
  ...rulesPackage.dependencies,
}).filter((name) => name !== rulesPackage.name && !existsSync(`server/node_modules/${name}`));

const [outDir = 'dist'] = process.argv.slice(2);
const readyWebApp = process.env.WEB_APP_DIR;

for (const part of ['server', 'guest', 'web'])
  await rm(`${outDir}/${part}`, { recursive: true, force: true });
await build({
  entryPoints: ['server/src/main.ts'],
  outfile: `${outDir}/server/main.js`,
  bundle: true,
  external: installedPackages,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
await writeFile(`${outDir}/server/package.json`, JSON.stringify({ type: 'module' }));
await buildGuestAssets(`${outDir}/guest`);
await (readyWebApp
  ? cp(readyWebApp, `${outDir}/web`, { recursive: true })
  : exportWebApp(`${outDir}/web`));
