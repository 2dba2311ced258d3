import { liveFields } from '@turnlark/rules/fields';
import { planFrom, type ImportPlan } from '@turnlark/rules/imports/plan';
import { Refusal } from '@turnlark/rules/refusal';
import type { ImportOptions } from '@turnlark/rules/schemas/imports';
import { toInstant } from '@turnlark/rules/time';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { readLocation } from '../locations/queries';
import { runInWorker, type TaskOptions } from '../threads/runInWorker';
import { readKnownGuests } from './queries';
import type { readImportFile } from './tasks/readImportFile';

const READING: TaskOptions = {
  name: 'readImportFile',
  memoryMb: 384,
  timeoutMs: 20_000,
  tooHeavy: { code: 'importTooHeavy' },
};
const FILES_WAITING = 20;

const readers = pLimit(2);

export interface SentFile {
  /** The location's. */
  id: string;
  file: Buffer;
  contentType?: string;
  input: ImportOptions;
}

/** Works out what importing a file would do, and changes nothing. */
export async function planImport(
  context: ServerContext,
  { id: locationId, file, contentType = '', input: options }: SentFile,
): Promise<ImportPlan> {
  const location = await readLocation(context, locationId);
  if (readers.pendingCount >= FILES_WAITING) throw new Refusal('throttled', 'importsBusy');
  const now = toInstant(context.parts.clock());
  const reading = await readers(() =>
    runInWorker<typeof readImportFile>(context, READING, {
      file,
      contentType,
      options,
      setting: { tz: location.tz, country: location.country, fields: liveFields(location), now },
      locationId,
      secretKey: context.settings.secretKey,
    }),
  );

  const ids = reading.candidates.map(({ id }) => id);
  const known = await readKnownGuests(context.db, locationId, ids, now);
  return planFrom(reading, known, options, now);
}
