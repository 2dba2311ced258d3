import type { ApiKey } from '@turnlark/rules/types/apiKeys';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { isoText } from '../db/rawTable';

export function readApiKeys(
  db: Database,
  locationId: string,
  transaction?: Transaction,
): Promise<ApiKey[]> {
  return db.rows<ApiKey>(
    `SELECT id, name, ending, ${isoText('created_at')} AS "createdAt",
       ${isoText('last_used_at')} AS "lastUsedAt"
     FROM api_keys WHERE location_id = $1 ORDER BY created_at, id`,
    [locationId],
    transaction,
  );
}
