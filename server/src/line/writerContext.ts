import type { ServerContext } from '../context';

/** What the write path is built from. */
export type WriterContext = Pick<ServerContext, 'settings' | 'parts' | 'db' | 'notices'>;
