import { ensureDatabase, query } from './postgres';
import { SetupProblem } from './SetupProblem';

function chosenName(): string {
  const named = process.env.DATABASE_URL?.match(/\/\/[^/?]*\/([^?]+)/)?.[1];
  return named && named !== 'postgres' ? decodeURIComponent(named) : 'turnlark_dev';
}

/** Gives its address. The schema `demo` marks it, so that test logins never land in a real one. */
export async function claimDevDatabase(name = chosenName()): Promise<string> {
  const url = await ensureDatabase(name);
  const foreignTables = await query(
    url,
    `SELECT 1 FROM pg_tables WHERE schemaname = 'public' AND to_regnamespace('demo') IS NULL`,
  );
  if (foreignTables.length > 0) {
    throw new SetupProblem(
      `The database "${name}" already holds other data, and development would add test logins.`,
      'Name a new or empty database in DATABASE_URL.',
    );
  }
  await query(url, 'CREATE SCHEMA IF NOT EXISTS demo');
  return url;
}
