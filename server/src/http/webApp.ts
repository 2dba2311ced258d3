import { extname, join } from 'node:path';
import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Expo names everything in these folders after its content. */
const HASHED_FOLDERS = ['/_expo/static', '/assets'];
const HASHED_FILES = {
  enableBrotli: true,
  orderPreference: ['br'],
  serveStatic: { immutable: true, maxAge: '1y' },
};

/** The staff app's files, and its page for any address that could be one of its screens. */
export function webApp(directory: string): Router {
  const router = Router();
  for (const folder of HASHED_FOLDERS) {
    router.use(folder, expressStaticGzip(join(directory, folder), HASHED_FILES));
  }
  router.use(express.static(directory));
  router.get('/{*screen}', (request, response, next) => {
    if (extname(request.path)) next();
    else response.sendFile('index.html', { root: directory });
  });
  return router;
}
