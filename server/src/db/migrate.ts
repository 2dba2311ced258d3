import type { Sequelize, Transaction } from 'sequelize';
import { QueryTypes } from 'sequelize';
import { Umzug, type UmzugStorage } from 'umzug';
import { MIGRATIONS } from './migrations';

export const MIGRATION_LOCK = 7_406_011;

/** Records a migration in the transaction that runs it, so a crash cannot part the two. */
function storageIn(sequelize: Sequelize, transaction: Transaction): UmzugStorage {
  const run = async (sql: string, name: string): Promise<void> => {
    await sequelize.query(sql, { bind: [name], transaction });
  };
  return {
    logMigration: ({ name }) => run('INSERT INTO migrations VALUES ($1)', name),
    unlogMigration: ({ name }) => run('DELETE FROM migrations WHERE name = $1', name),
    executed: async () => {
      const rows = await sequelize.query<{ name: string }>('SELECT name FROM migrations', {
        type: QueryTypes.SELECT,
        transaction,
      });
      return rows.map((row) => row.name);
    },
  };
}

/** Safe to call from several servers at once. */
export async function migrate(sequelize: Sequelize): Promise<void> {
  await sequelize.transaction(async (transaction) => {
    await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`, { transaction });
    await sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)', {
      transaction,
    });
    await new Umzug({
      migrations: Object.entries(MIGRATIONS).map(([name, sql]) => ({
        name,
        up: () => sequelize.query(sql, { transaction }),
      })),
      storage: storageIn(sequelize, transaction),
      logger: undefined,
    }).up();
  });
}
