import { existsSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build, type BuildOptions } from 'esbuild';
import rulesPackage from '../rules/package.json';
import serverPackage from '../server/package.json';

const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

// Packages load as installed. Only the rules, which are TypeScript source, go into the bundle, and
// any package that npm put inside server/, where dist/ would not find it.
const installedPackages = Object.keys({
  ...serverPackage.dependencies,
  ...rulesPackage.dependencies,
}).filter(
  (name) =>
    name !== rulesPackage.name && !existsSync(join(PROJECT_ROOT, 'server/node_modules', name)),
);

export const SERVER_BUNDLE: BuildOptions = {
  absWorkingDir: PROJECT_ROOT,
  bundle: true,
  external: installedPackages,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
};

/** Bundles what worker threads run: each file in any `tasks` folder, under its own name. */
export async function buildTasks(outDir: string): Promise<void> {
  await build({
    ...SERVER_BUNDLE,
    entryPoints: ['./server/src/**/tasks/*.ts'],
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    outdir: resolve(outDir),
  });
}

/** For a server run from source. Gives the folder, which lies where tasks find their packages. */
export async function buildTemporaryTasks(): Promise<string> {
  const cacheDir = join(PROJECT_ROOT, 'node_modules/.cache');
  await mkdir(cacheDir, { recursive: true });
  const tasksDir = await mkdtemp(join(cacheDir, 'turnlark-tasks-'));
  await buildTasks(tasksDir);
  return tasksDir;
}
