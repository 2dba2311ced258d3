import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Express, Response } from 'express';

const ASSETS_PATH = '/guest-assets';
const VERSION_LENGTH = 10;
/** The endings of the copies that the build compressed, best first. */
const COMPRESSED = Object.entries({ br: '.br', gzip: '.gz' });

type Assets = Map<string, { bytes: Buffer; version: string }>;

function readAssets(folder: string): Assets {
  return new Map(
    readdirSync(folder).map((name) => {
      const bytes = readFileSync(join(folder, name));
      return [name, { bytes, version: hash('sha256', bytes).slice(0, VERSION_LENGTH) }];
    }),
  );
}

/** Serves the guest pages' files from memory: from disk, they cost more than the check-in itself. */
export function mountAssets(app: Express, folder: string): void {
  const assets = readAssets(folder);
  app.locals.guestAssets = assets;
  app.get(`${ASSETS_PATH}/:name`, (request, response, next) => {
    const { name } = request.params;
    const plain = assets.get(name);
    if (!plain) return next();
    const [encoding, ending = ''] =
      COMPRESSED.find(([kind, end]) => assets.has(name + end) && request.acceptsEncodings(kind)) ??
      [];
    if (encoding) response.setHeader('Content-Encoding', encoding);
    // During an upgrade, another server's page may ask for a version that this one does not have.
    const isAsked = request.query.v === plain.version;
    response.setHeader('Cache-Control', isAsked ? 'max-age=31536000, immutable' : 'no-store');
    response.setHeader('Vary', 'Accept-Encoding');
    response.type(name).send((assets.get(name + ending) ?? plain).bytes);
  });
}

/** Changes with the file's content, so that a browser fetches each version once. */
export function assetUrl(response: Response, name: string): string {
  const assets = response.app.locals.guestAssets as Assets;
  return `${ASSETS_PATH}/${name}?v=${assets.get(name)?.version}`;
}
