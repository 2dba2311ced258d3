import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * A one-row lookup whose calls in one event-loop turn share a statement. `select` sees a call's
 * key as the row `asked`, which has the columns `keyShape`. Nothing is cached.
 */
export function sharedLookup<Key extends object, Row>(
  keyShape: string,
  select: string | ((db: Database) => string),
): (db: Database, key: Key) => Promise<Row | null> {
  const loaders = new WeakMap<Database, DataLoader<Key, Row | null>>();

  function createLoader(db: Database): DataLoader<Key, Row | null> {
    const one = typeof select === 'string' ? select : select(db);
    const sql = `SELECT (SELECT to_json(found) FROM (${one}) found) AS found
      FROM ROWS FROM (json_to_recordset($1::json) AS (${keyShape})) WITH ORDINALITY asked ORDER BY ordinality`;
    const loader = new DataLoader<Key, Row | null>(
      async (keys) =>
        (await db.rows<{ found: Row | null }>(sql, [JSON.stringify(keys)])).map((row) => row.found),
      { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
    );
    loaders.set(db, loader);
    return loader;
  }

  return (db, key) => (loaders.get(db) ?? createLoader(db)).load(key);
}
