import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/** Bundles what the guest pages load. For builds, dev and tests: the running server never imports it. */
export async function buildGuestAssets(outDir: string): Promise<void> {
  const source = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
  await build({
    entryPoints: {
      join: source('browser/join.ts'),
      room: source('browser/room.tsx'),
      guest: source('styles/guest.css'),
      favicon: source('../../assets/favicon.png'),
    },
    outdir: outDir,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['es2020', 'chrome87', 'firefox78', 'safari14.1'],
    loader: { '.png': 'copy' },
  });
}
