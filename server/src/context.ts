import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { LiveLines } from './line/liveLines';
import type { LineWriter } from './line/types';
import type { Parts } from './parts';
import type { NoticeBus } from './realtime/types';
import type { Settings } from './settings';

/** What routes, sockets and jobs work with. */
export interface ServerContext {
  settings: Settings;
  parts: Parts;
  log: Logger;
  db: Database;
  /** For the libraries that take a pg pool: the job queue and the socket adapter. */
  pool: Pool;
  notices: NoticeBus;
  line: LineWriter;
  liveLines: LiveLines;
}
