import type { Database } from '../db/database';

const FIELDS_SQL = `SELECT coalesce(json_agg(json_build_object('id', id, 'label', label, 'type', type,
    'options', options, 'required', required, 'archived', archived) ORDER BY "order"), '[]')
  FROM field_defs WHERE location_id = locations.id`;

const TEMPLATES_SQL = `SELECT coalesce(json_object_agg(kind, body), '{}')
  FROM templates WHERE location_id = locations.id`;

/** The select list of a `LocationRow`. Of the kiosk PIN it tells only whether there is one. */
export function locationColumns(db: Database): string {
  return `${db.raw.locations.columns}, (${FIELDS_SQL}) AS fields, (${TEMPLATES_SQL}) AS templates,
    kiosk_pin IS NOT NULL AS "hasKioskPin"`;
}
