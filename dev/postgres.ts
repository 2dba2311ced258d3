import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupProblem } from './SetupProblem';

/** Where Debian and Fedora, then Homebrew and Postgres.app, keep the server's socket. */
const SOCKET_DIRS = ['/var/run/postgresql', '/tmp'];
const OR_SET_URL = 'Or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/postgres.';

let found: Promise<string> | undefined;

/** The address of a running PostgreSQL server on which we may create databases. */
export function findPostgres(): Promise<string> {
  const givenUrl = process.env.DATABASE_URL;
  found ??= givenUrl ? checkGivenServer(givenUrl) : findLocalServer();
  return found;
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const serverUrl = await findPostgres();
  const existing = await query(serverUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (existing.length === 0) await query(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  const sql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
  await query(await findPostgres(), sql);
}

export async function checkGivenServer(url: string): Promise<string> {
  const role = await readRole(url).catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      `Could not use the PostgreSQL server in DATABASE_URL (${error.message || error.code}).`,
      'Check the address, or unset it to use the server on this computer.',
    );
  });
  requireCreateDb(role);
  return url;
}

async function findLocalServer(): Promise<string> {
  const user = userInfo().username;
  const overTcp = `postgres://${encodeURIComponent(user)}@localhost/postgres`;
  let refusal: Error | undefined;

  for (const url of [...SOCKET_DIRS.map((dir) => `${overTcp}?host=${dir}`), overTcp]) {
    const role = await readRole(url).catch((error: Error) => {
      // A server that wants a password makes the driver itself fail, in its SASL step.
      if (error instanceof pg.DatabaseError || error.message.includes('SASL')) refusal ??= error;
    });
    if (!role) continue;
    requireCreateDb(role);
    return url;
  }

  if (refusal) {
    throw new SetupProblem(
      `PostgreSQL is running, but does not let "${user}" in (${refusal.message}). Run:`,
      `  sudo -u postgres createuser --createdb ${user}`,
      OR_SET_URL,
    );
  }
  throw new SetupProblem(
    'No PostgreSQL server answers on this computer. Start yours, then try again:',
    '  Linux: sudo service postgresql start',
    '  macOS: brew services start postgresql, or open Postgres.app',
    OR_SET_URL,
  );
}

interface Role {
  name: string;
  mayCreate: boolean;
}

async function readRole(url: string): Promise<Role> {
  const [role] = await query<Role>(
    url,
    `SELECT rolname AS name, rolcreatedb OR rolsuper AS "mayCreate"
       FROM pg_roles WHERE rolname = current_user`,
  );
  return role!;
}

function requireCreateDb({ name, mayCreate }: Role): void {
  if (mayCreate) return;
  throw new SetupProblem(
    `The PostgreSQL role "${name}" may not create databases. Run:`,
    `  sudo -u postgres psql -c 'ALTER ROLE "${name}" CREATEDB'`,
    OR_SET_URL,
  );
}

async function query<Row extends object>(
  url: string,
  sql: string,
  values?: string[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}
