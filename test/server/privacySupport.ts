import pg from 'pg';
import type { TestServer } from '../support';

/** The tables, of every schema, in which any of the secrets can be found as text or as bytes. */
export async function tablesHolding({ context: { pool } }: TestServer, secrets: string[]) {
  const patterns = secrets
    .flatMap((secret) => [secret, Buffer.from(secret).toString('hex')])
    .map((text) => `%${text}%`);
  const { rows: tables } = await pool.query(
    `SELECT schemaname, tablename FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`,
  );
  const holding: string[] = [];
  for (const { schemaname, tablename } of tables) {
    const table = [schemaname, tablename].map(pg.escapeIdentifier).join('.');
    const found = await pool.query(
      `SELECT FROM ${table} whole WHERE whole::text ILIKE ANY($1) LIMIT 1`,
      [patterns],
    );
    if (found.rowCount) holding.push(tablename);
  }
  return holding;
}
