// Not in index.ts, because Playwright and jest load that and cannot load vitest.
import { beforeAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** A server for all of a file's tests. It is filled in before them, and before later hooks. */
export function serverForFile(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    return server.close;
  });
  return server;
}
