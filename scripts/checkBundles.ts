// Fails if any of the named build folders holds a stand-in, demo data or a test login.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

/** For each file that must not ship, text of its own that survives minifying. */
const MARKS = {
  'dev/demo/logins.ts': ['harbor-demo', '@harbor.example'],
  'dev/demo/locations.ts': ['4a7b0c52-6f1e-4d3a-9b58'],
  'dev/demoApp.ts': ['no-server.html'],
  'dev/devServer.ts': ['dev-gateway-token', 'a key for development'],
  'dev/memoryApi/transport.ts': ['The in-memory API'],
  'dev/memoryApi/Rooms.ts': ['accountAsSeenBy'],
  'dev/memoryApi/Store.ts': ['failDelivery'],
  'test/support/business.ts': ['correct horse battery'],
  'test/support/Emitter.ts': ['dropEveryone'],
  'test/support/server.ts': ['test-gateway-token'],
};

/** A source map names every file that went into its bundle. */
const UNSHIPPED_SOURCE = /^(\.\.\/|\/)*(dev|test|bench)\//;

async function findingsIn(file: string): Promise<string[]> {
  const content = await readFile(file);
  const { sources = [] }: { sources?: string[] } = file.endsWith('.map')
    ? JSON.parse(content.toString())
    : {};
  const marked = Object.entries(MARKS).filter(([, marks]) =>
    marks.some((mark) => content.includes(mark)),
  );
  const held = [
    ...marked.map(([source]) => source),
    ...sources.filter((source) => UNSHIPPED_SOURCE.test(source)),
  ];
  return held.map((source) => `${file} holds ${source}`);
}

for (const [source, marks] of Object.entries(MARKS)) {
  const text = await readFile(new URL(`../${source}`, import.meta.url), 'utf8');
  for (const mark of marks) assert(text.includes(mark), `${source} no longer says "${mark}"`);
}

const folders = process.argv.slice(2);
assert(folders.length > 0, 'Name the folders to check');
for (const folder of folders) {
  const files = await readdir(folder, { recursive: true });
  const bundles = files.filter((file) => /\.(m?js|hbc|map|html|json)$/.test(file));
  assert(bundles.length > 0, `${folder} holds no bundle`);
  const findings = await Promise.all(bundles.map((file) => findingsIn(join(folder, file))));
  assert.deepEqual(findings.flat(), []);
  console.log(`${folder}: no stand-in or test login in ${bundles.length} files`);
}
