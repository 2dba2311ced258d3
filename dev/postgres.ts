import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupProblem } from './SetupProblem';

/** Where Debian and Fedora, then Homebrew and Postgres.app, keep the server's socket. */
const SOCKET_DIRS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';
const OR_SET_URL = 'Or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/postgres.';

// As psql does for an address with no user. The driver looks only at $USER.
process.env.PGUSER ??= userInfo().username;

let found: Promise<string> | undefined;

/** The address of a running PostgreSQL server: DATABASE_URL, or else this computer's. */
export function findPostgres(): Promise<string> {
  const givenUrl = process.env.DATABASE_URL;
  found ??= givenUrl ? checkGivenServer(givenUrl) : findLocalServer();
  return found;
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string): Promise<string> {
  const serverUrl = await findPostgres();
  const existing = await query(serverUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (existing.length === 0) {
    requireCreateDb(await readRole(serverUrl));
    await query(serverUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
  return withDatabase(serverUrl, name);
}

export async function dropDatabase(name: string): Promise<void> {
  const serverUrl = await findPostgres();
  // FORCE may not end an autovacuum worker, which a plain DROP stops by itself.
  await query(
    serverUrl,
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [name],
  );
  await query(serverUrl, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}

function withDatabase(serverUrl: string, name: string): string {
  // Not through URL, which refuses the socket form postgres://user@/database.
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${encodeURIComponent(name)}`);
}

export async function checkGivenServer(url: string): Promise<string> {
  try {
    await readRole(url);
    return url;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const defaultUrl = withDatabase(url, 'postgres');
    if (code === NO_SUCH_DATABASE && url !== defaultUrl) return checkGivenServer(defaultUrl);
    throw new SetupProblem(
      `Could not use the PostgreSQL server in DATABASE_URL (${message || code}).`,
      'Check the address, or unset it to use the server on this computer.',
    );
  }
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

export async function query<Row extends object>(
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
