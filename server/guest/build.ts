import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * Bundles what the guest pages load: each script and stylesheet in any `bundles` folder, under its
 * own name. For builds, dev and tests: the running server never imports it.
 */
export async function buildGuestAssets(outDir: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
    entryPoints: ['./**/bundles/*', '../../assets/favicon.png'],
    entryNames: '[name]',
    outdir: resolve(outDir),
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['es2020', 'chrome87', 'firefox78', 'safari14.1'],
    loader: { '.png': 'copy' },
  });
}
