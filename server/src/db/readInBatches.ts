import type { Transaction } from 'sequelize';
import type { Database } from './database';

export const ROWS_A_BATCH = 500;

/** Like `db.rows`, for thousands of rows: parsed in one go, they would hold up every other request. */
export async function readInBatches<Row extends object>(
  { sequelize }: Database,
  select: string,
  bind: unknown[],
  transaction: Transaction,
): Promise<Row[]> {
  await sequelize.query(`DECLARE batches NO SCROLL CURSOR FOR ${select}`, { bind, transaction });
  const rows: unknown[] = [];
  for (let isFull = true; isFull;) {
    // Without a query type, Sequelize does not copy each row.
    const [batch] = await sequelize.query(`FETCH ${ROWS_A_BATCH} FROM batches`, { transaction });
    rows.push(...batch);
    isFull = batch.length === ROWS_A_BATCH;
  }
  return rows as Row[];
}
