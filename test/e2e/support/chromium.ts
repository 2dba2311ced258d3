import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'];

export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    [
      ...COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command))),
      ...MAC_APPS.map((app) => `/Applications/${app}.app/Contents/MacOS/${app}`),
    ].find((path) => existsSync(path));
  if (!found) throw new Error('These tests need Chromium. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}
