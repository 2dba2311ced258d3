import { extname, join } from 'node:path';
import express, { Router } from 'express';

/** Expo names everything in these folders after its content. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];

/** The staff app's files, and its page for any address that could be one of its screens. */
export function webApp(directory: string): Router {
  const router = Router();
  for (const folder of HASHED_FOLDERS) {
    router.use(folder, express.static(join(directory, folder), { immutable: true, maxAge: '1y' }));
  }
  router.use(express.static(directory));
  router.get('/{*screen}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root: directory });
  });
  return router;
}
