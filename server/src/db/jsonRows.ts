import type { Transaction } from 'sequelize';
import type { Database } from './database';

/** The rows of `select` as one JSON array. */
export function jsonRows(select: string): string {
  return `(SELECT coalesce(json_agg(found), '[]') FROM (${select}) found)`;
}

/** Like `db.rows`, for wide rows: Node parses JSON far faster than the driver builds a row. */
export async function wideRows<Row extends object>(
  db: Database,
  select: string,
  bind: unknown[],
  transaction: Transaction,
): Promise<Row[]> {
  const rows = await db.rows<{ found: Row }>(
    `SELECT row_to_json(found) AS found FROM (${select}) found`,
    bind,
    transaction,
  );
  return rows.map(({ found }) => found);
}
