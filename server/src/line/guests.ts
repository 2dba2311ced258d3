import type { Change } from '@turnlark/rules/line/Batch';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';

/**
 * Counts new entries as visits, given their locations as `lines`. Sorted, so that two transactions
 * lock shared guests in one order.
 */
export function recordVisitsSql(newEntries: string): string {
  return `INSERT INTO guests (account_id, phone_e164, name, last_fields, visit_count)
    SELECT DISTINCT ON ("accountId", phone) "accountId", phone, name, fields, count(*) OVER (PARTITION BY "accountId", phone)
    FROM json_to_recordset(${newEntries}) AS sent("locationId" uuid, phone text, name text, fields jsonb)
    JOIN lines ON lines.id = "locationId" WHERE phone IS NOT NULL ORDER BY "accountId", phone
    ON CONFLICT (account_id, phone_e164) DO UPDATE SET name = excluded.name,
      last_fields = excluded.last_fields, visit_count = guests.visit_count + excluded.visit_count
    RETURNING id, account_id, phone_e164`;
}

function editedPhones(changes: Change<Entry>[]): string[] {
  const phones = changes.flatMap(({ before, after }) => {
    const edited =
      before &&
      (before.phone !== after.phone ||
        before.name !== after.name ||
        before.fields !== after.fields);
    return edited ? [before.phone, after.phone] : [];
  });
  return [...new Set(phones)].filter((phone) => phone !== null);
}

/** Rebuilds guest records from their entries, so that a corrected or removed detail lingers in none. */
export async function refreshGuests(
  db: Database,
  transaction: Transaction,
  accountId: string,
  changes: Change<Entry>[],
): Promise<void> {
  const phones = editedPhones(changes);
  if (phones.length === 0) return;
  const renumberedIds = changes.flatMap(({ before, after }) =>
    before && after.phone && before.phone !== after.phone ? [after.id] : [],
  );
  // Locked first, so that the next statement sees what another location has just committed.
  await db.rows(
    'SELECT 1 FROM guests WHERE account_id = $1 AND phone_e164 = ANY($2) ORDER BY phone_e164 FOR NO KEY UPDATE',
    [accountId, phones],
    transaction,
  );
  await db.rows(
    `WITH latest AS (
       SELECT DISTINCT ON (phone) phone, entries.name, fields, count(*) OVER (PARTITION BY phone) AS visits
       FROM entries JOIN locations ON locations.id = location_id
       WHERE account_id = $1 AND phone = ANY($2) ORDER BY phone, entries.created_at DESC
     ), kept AS (
       INSERT INTO guests (account_id, phone_e164, name, last_fields, visit_count) SELECT $1, * FROM latest
       ON CONFLICT (account_id, phone_e164) DO UPDATE
       SET name = excluded.name, last_fields = excluded.last_fields, visit_count = excluded.visit_count
       RETURNING id, phone_e164
     ), relinked AS (
       UPDATE entries SET guest_id = kept.id FROM kept WHERE entries.id = ANY($3::uuid[]) AND phone = phone_e164
     )
     DELETE FROM guests WHERE account_id = $1 AND phone_e164 = ANY($2) AND phone_e164 NOT IN (SELECT phone FROM latest)`,
    [accountId, phones, renumberedIds],
    transaction,
  );
}
