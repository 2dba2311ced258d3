import { setImmediate as nextTurn } from 'node:timers/promises';
import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * A one-row lookup whose calls share a statement until `gather` resolves. `select` sees a call's
 * key as the row `asked`, which has the columns `keyShape`. Nothing is kept after the statement.
 */
export function sharedLookup<Key extends object, Row>(
  keyShape: string,
  select: string | ((db: Database) => string),
  gather: () => Promise<void> = nextTurn,
): (db: Database, key: Key) => Promise<Row | null> {
  const loaders = new WeakMap<Database, DataLoader<string, Row | null>>();

  function createLoader(db: Database): DataLoader<string, Row | null> {
    const one = typeof select === 'string' ? select : select(db);
    const sql = `SELECT (SELECT to_json(found) FROM (${one}) found) AS found
      FROM ROWS FROM (json_to_recordset($1::json) AS (${keyShape})) WITH ORDINALITY asked ORDER BY ordinality`;
    const loader = new DataLoader<string, Row | null>(
      async (keys) => {
        loader.clearAll();
        const rows = await db.rows<{ found: Row | null }>(sql, [`[${keys.join()}]`]);
        return rows.map((row) => row.found);
      },
      { batchScheduleFn: (dispatch) => void gather().then(dispatch) },
    );
    loaders.set(db, loader);
    return loader;
  }

  return (db, key) => (loaders.get(db) ?? createLoader(db)).load(JSON.stringify(key));
}
