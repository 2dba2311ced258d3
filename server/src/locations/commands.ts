import { reviseFields, tightens } from '@turnlark/rules/fields';
import { checkLocation, LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { presetFor } from '@turnlark/rules/presets';
import { Refusal } from '@turnlark/rules/refusal';
import type { RouteInput } from '@turnlark/rules/routes/table';
import { replacingAllTemplates } from '@turnlark/rules/texts/templates';
import type { Instant } from '@turnlark/rules/types/entry';
import type { FieldDraft, LocationEdit, TemplateEdit } from '@turnlark/rules/types/location';
import type { WebhookEdit } from '@turnlark/rules/types/webhooks';
import type { Transaction } from 'sequelize';
import { v7 } from 'uuid';
import type { Database } from '../db/database';
import { newDisplayToken } from '../display/token';
import { randomToken } from '../randomToken';
import { refreshCopies } from './columns';

const SLUG_LENGTH = 10;

export function lockLocation(
  db: Database,
  transaction: Transaction,
  id: string,
): Promise<InstanceType<Database['Location']>> {
  return db.Location.findByPk(id, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: new Refusal('missing', 'notFound'),
  });
}

async function saveFields(
  db: Database,
  transaction: Transaction,
  locationId: string,
  wanted: FieldDraft[],
  changedAt: Instant | null,
): Promise<void> {
  const where = { locationId };
  const stored = await db.FieldDef.findAll({ where, order: ['order'], raw: true, transaction });
  const fields = reviseFields(stored, wanted, () => v7());
  if (changedAt && tightens(stored, fields))
    await db.Location.update(
      { fieldsTightenedAt: changedAt },
      { where: { id: locationId }, transaction },
    );
  await db.FieldDef.destroy({ where, transaction });
  await db.FieldDef.bulkCreate(
    fields.map((field, order) => ({ ...field, locationId, order })),
    { transaction },
  );
}

async function saveTemplates(
  db: Database,
  transaction: Transaction,
  locationId: string,
  templates: TemplateEdit,
): Promise<void> {
  const named = Object.entries(templates).filter(([, body]) => body !== undefined);
  await db.Template.destroy({
    where: { locationId, kind: named.map(([kind]) => kind) },
    transaction,
  });
  await db.Template.bulkCreate(
    named.flatMap(([kind, body]) => (body ? { locationId, kind, body } : [])),
    { transaction },
  );
}

/** The next tick then plans each one's reminder afresh. */
async function wakeBookings(
  db: Database,
  transaction: Transaction,
  locationId: string,
  now: Instant,
): Promise<void> {
  await db.rows(
    'UPDATE entries SET remind_at = $2 WHERE location_id = $1 AND appointment_at > $2 AND NOT reminded AND NOT anonymized',
    [locationId, now],
    transaction,
  );
}

/** `changedAt` is null for a new location, whose form no device has shown yet. */
export async function editLocation(
  db: Database,
  transaction: Transaction,
  id: string,
  { fields, templates, ...columns }: LocationEdit,
  changedAt: Instant | null,
): Promise<{ id: string }> {
  const location = await lockLocation(db, transaction, id);
  checkLocation(location.set(columns));
  const movesReminders = (['reminderBeforeMin', 'quietHours', 'tz'] as const).some((name) =>
    location.changed(name),
  );
  await location.save({ transaction });
  if (changedAt && movesReminders && location.reminderBeforeMin)
    await wakeBookings(db, transaction, id, changedAt);
  if (fields) await saveFields(db, transaction, id, fields, changedAt);
  if (templates) await saveTemplates(db, transaction, id, templates);
  if (fields || templates) await refreshCopies(db, transaction, id);
  return { id };
}

/** Sending an id again makes no twin: the location takes the settings last sent. */
export async function addLocation(
  db: Database,
  transaction: Transaction,
  accountId: string,
  { id = v7(), preset, ...chosen }: Omit<RouteInput<'createLocation'>, keyof WebhookEdit>,
): Promise<{ id: string }> {
  const links = {
    publicSlug: randomToken(SLUG_LENGTH),
    displayToken: newDisplayToken(),
  };
  await db.Location.bulkCreate([{ ...LOCATION_DEFAULTS, ...chosen, ...links, id, accountId }], {
    transaction,
    ignoreDuplicates: true,
  });
  const owned = await db.Location.count({ where: { id, accountId }, transaction });
  if (!owned) throw new Refusal('conflict', 'locationIdTaken');
  const filled = preset && presetFor(preset, chosen);
  const templates = replacingAllTemplates({ ...filled?.templates, ...chosen.templates });
  return editLocation(db, transaction, id, { ...filled, ...chosen, templates }, null);
}
