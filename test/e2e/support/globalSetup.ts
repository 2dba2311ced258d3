import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { findPostgres } from '../../../dev/postgres';
import { exportWebApp } from '../../../scripts/expo';
import { findChromium } from './chromium';

/** Builds the web app once for all workers, unless WEB_APP_DIR names a ready export. */
export default async function globalSetup() {
  findChromium();
  await findPostgres();

  if (process.env.WEB_APP_DIR) {
    process.env.WEB_APP_DIR = resolve(process.env.WEB_APP_DIR);
    return;
  }
  const webAppDir = await mkdtemp(join(tmpdir(), 'turnlark-web-'));
  await exportWebApp(webAppDir);
  process.env.WEB_APP_DIR = webAppDir;
  return () => rm(webAppDir, { recursive: true });
}
