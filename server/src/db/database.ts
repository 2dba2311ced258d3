import pg from 'pg';
import { QueryTypes, Sequelize, type Transaction } from 'sequelize';
import { defineAccountModels, type AccountModels } from './models/accounts';
import { defineLineModels, type LineModels } from './models/line';
import { defineLocationModels, type LocationModels } from './models/locations';
import { rawTable, type RawTable } from './rawTable';
import { WatchedClient } from './WatchedClient';

const POOL_SIZE = 15;

export interface Database extends AccountModels, LocationModels, LineModels {
  sequelize: Sequelize;
  raw: Record<'locations' | 'entries' | 'messages' | 'auditEvents' | 'receipts', RawTable>;
  /** Runs SQL with `$1`, `$2`… bound, and gives plain rows. */
  rows<Row extends object>(
    sql: string,
    bind?: unknown[],
    transaction?: Transaction,
  ): Promise<Row[]>;
}

export function openDatabase(url: string): Database {
  const sequelize = new Sequelize(url, {
    dialectModule: { ...pg, Client: WatchedClient },
    hooks: { afterConnect: (client) => (client as WatchedClient).setUpSession() },
    logging: false,
    pool: { max: POOL_SIZE, acquire: 10_000, idle: 60_000 },
    define: { underscored: true, timestamps: false },
  });
  const models = {
    ...defineAccountModels(sequelize),
    ...defineLocationModels(sequelize),
    ...defineLineModels(sequelize),
  };
  return {
    ...models,
    sequelize,
    raw: {
      locations: rawTable(models.Location),
      entries: rawTable(models.Entry),
      messages: rawTable(models.Message),
      auditEvents: rawTable(models.AuditEvent),
      receipts: rawTable(models.Receipt),
    },
    rows: <Row extends object>(sql: string, bind?: unknown[], transaction?: Transaction) =>
      sequelize.query<Row>(sql, { bind, transaction, type: QueryTypes.SELECT }),
  };
}
