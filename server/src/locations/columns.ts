import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';

const FIELDS_SQL = `SELECT coalesce(json_agg(json_build_object('id', id, 'label', label, 'type', type,
    'options', options, 'required', required, 'archived', archived) ORDER BY "order"), '[]')
  FROM field_defs WHERE location_id = locations.id`;

const TEMPLATES_SQL = `SELECT coalesce(json_object_agg(kind, body), '{}')
  FROM templates WHERE location_id = locations.id`;

/**
 * Call it after changing `field_defs` or `templates`. The location's row has a copy of both, so
 * that the statement which locks a line reads no other table.
 */
export async function refreshCopies(
  db: Database,
  transaction: Transaction,
  id: string,
): Promise<void> {
  await db.rows(
    `UPDATE locations SET fields_copy = (${FIELDS_SQL}), templates_copy = (${TEMPLATES_SQL}) WHERE id = $1`,
    [id],
    transaction,
  );
}

/** The select list of a `LocationRow`. Of the kiosk PIN it tells only whether there is one. */
export function locationColumns(db: Database): string {
  return `${db.raw.locations.columns}, fields_copy AS fields, templates_copy AS templates,
    kiosk_pin IS NOT NULL AS "hasKioskPin"`;
}
