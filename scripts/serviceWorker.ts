import { readdir } from 'node:fs/promises';
import { join, parse, sep } from 'node:path';

const LARGEST_FILE_BYTES = 20_000_000;

/** Matches the staff app's own addresses, by the first part of each route in app/. */
async function screenAddresses(): Promise<RegExp> {
  const files = await readdir(new URL('../app', import.meta.url), { recursive: true });
  const names = files
    .map((file) => parse(file.split(sep).find((part) => !part.startsWith('(')) ?? '').name)
    .filter((name) => /^[a-z][a-z\d-]*$/.test(name) && name !== 'index');
  return new RegExp(`^/(${[...new Set(names)].sort().join('|')})?([/?]|$)`);
}

/** Lets an exported web app open offline. All other requests go to the network untouched. */
export async function addServiceWorker(webAppDir: string): Promise<void> {
  // Slow to load, and `npm run dev` has no use for it.
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    swDest: join(webAppDir, 'sw.js'),
    globDirectory: webAppDir,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where the exported fonts are.
    globIgnores: ['metadata.json', '**/*.{br,gz}'],
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [await screenAddresses()],
    // A host stand never closes its tab, so a new build that waited for that would never start.
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
