import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openRig } from '../../bench/support/rig';
import { SERVER_BUNDLE } from '../../scripts/serverBundle';
import { buildGuestAssets } from '../../server/guest/build';
import { MIGRATIONS } from '../../server/src/db/migrations';
import * as faults from './faults';
import { play, type Fault } from './play';
import { buildStage, type Stage } from './stage';

vi.setConfig({ testTimeout: 240_000, hookTimeout: 150_000 });

let stage: Stage;
const closers: (() => Promise<unknown>)[] = [];

/** The production server, built into a place from which it finds its packages. */
async function buildServer() {
  await mkdir('node_modules/.cache', { recursive: true });
  const buildDir = await mkdtemp('node_modules/.cache/turnlark-faults-');
  closers.push(() => rm(buildDir, { recursive: true }));
  await build({
    ...SERVER_BUNDLE,
    entryPoints: ['server/src/main.ts'],
    outdir: `${buildDir}/server`,
  });
  await writeFile(`${buildDir}/package.json`, JSON.stringify({ type: 'module' }));
  await buildGuestAssets(`${buildDir}/guest`);
  return buildDir;
}

beforeAll(async () => {
  const rig = await openRig(await buildServer());
  closers.push(rig.close);
  stage = await buildStage(rig);
  closers.push(stage.close);
  await stage.startTogether();
});

afterAll(async () => {
  for (const close of closers.reverse()) await close();
});

async function expectNoHarm(...played: Fault[]) {
  const findings = await play(stage, played);
  expect(Object.entries(findings.harm).filter(([, count]) => count > 0)).toEqual([]);
  expect(findings.textsSent).toBeGreaterThan(0);
  return findings;
}

// Harm shows in some runs only, so a second try would hide it.
describe('under load', { retry: 0 }, () => {
  test('two servers that migrate an empty database at the same moment both serve it', async () => {
    await expectNoHarm();
    const { rows } = await stage.sql.query('SELECT name FROM migrations');
    expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(MIGRATIONS).sort());
  });

  test('a clean stop in the middle of a send fails no text', async () => {
    expect(await expectNoHarm(faults.stopMidSend)).toMatchObject({ textsFailed: 0 });
  });

  test('servers are killed in a send, a write and a commit, and the cut-off text shows as failed', async () => {
    const findings = await expectNoHarm(
      faults.killMidSend,
      faults.killMidWrite,
      faults.killAtCommit,
    );
    expect(findings.textsFailed).toBeGreaterThan(0);
  });

  test('database connections go silent, are cut, are ended, and one is lost unnoticed', async () => {
    await expectNoHarm(
      faults.blackHoleConnections,
      faults.cutConnections,
      faults.endConnections,
      faults.loseOneConnection,
    );
  });

  test('only the LISTEN connections are cut', async () => {
    expect(await expectNoHarm(faults.cutListening)).toMatchObject({ textsFailed: 0 });
  });

  test('a server that is cut off or frozen while it holds a line’s lock loses the lock', async () => {
    await expectNoHarm(faults.cutOffWithLock, faults.freezeWithLock);
  });

  test('the line goes on while the gateway, the SMTP server and a webhook receiver hang', async () => {
    await expectNoHarm(faults.hangPeers);
  });
});
