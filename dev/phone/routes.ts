import { fileURLToPath } from 'node:url';
import { inboundSchema } from '@turnlark/rules/schemas/gateway';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { build } from 'esbuild';
import express, { Router } from 'express';
import type { ServerContext } from '../../server/src/context';
import { callBack } from '../standIns/callbacks';
import type { Handset } from './Handset';
import { readNames } from './queries';
import type { Inbox } from './types';

export async function buildPhonePage(outdir: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('page', import.meta.url)),
    entryPoints: ['index.html', 'main.tsx'],
    loader: { '.html': 'copy' },
    bundle: true,
    format: 'esm',
    outdir,
  });
}

export function phoneRoutes(
  { db, settings }: ServerContext,
  handset: Handset,
  pageDir: string,
): Router {
  return Router()
    .use(express.static(pageDir))
    .get('/inbox', async (_request, response) => {
      const { texts, mails } = handset;
      response.json({ texts, mails, names: await readNames(db, texts) } satisfies Inbox);
    })
    .post('/replies', express.json(), async (request, response) => {
      const { from, body } = parseInput(inboundSchema, request.body);
      // Shown first, or the server's answer could appear above it.
      handset.addText({ phone: from, fromGuest: true, channel: 'sms', body });
      const { status } = await callBack(settings, '/inbound', { from, body });
      response.sendStatus(status);
    });
}
