import { liveFields } from '@turnlark/rules/fields';
import { personKey } from '@turnlark/rules/imports/places';
import { countRows, idsByPerson, markSkips } from '@turnlark/rules/imports/skips';
import { LIMITS } from '@turnlark/rules/limits';
import type { ImportedGuest } from '@turnlark/rules/line/importing';
import { Refusal } from '@turnlark/rules/refusal';
import type { ImportOptions } from '@turnlark/rules/schemas/imports';
import { toInstant } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { ImportPreview } from '@turnlark/rules/types/imports';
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
const ZIP_SIGNATURE = 'PK\x03\x04';
const FILES_WAITING = 20;

const readers = pLimit(2);

export interface SentFile {
  /** The location's. */
  id: string;
  file: Buffer;
  contentType?: string;
  input: ImportOptions;
}

export interface ImportPlan {
  preview: ImportPreview;
  newGuests: ImportedGuest[];
  readAt: Instant;
}

/** Works out what importing a file would do, and changes nothing. */
export async function planImport(
  context: ServerContext,
  { id: locationId, file, contentType = '', input: options }: SentFile,
): Promise<ImportPlan> {
  const location = await readLocation(context, locationId);
  if (readers.pendingCount >= FILES_WAITING) throw new Refusal('throttled', 'importsBusy');
  const now = toInstant(context.parts.clock());
  const { candidates, ...reading } = await readers(() =>
    runInWorker<typeof readImportFile>(context, READING, {
      file,
      // File pickers often know no better type than application/octet-stream.
      isWorkbook:
        contentType.includes('spreadsheetml') || file.toString('latin1', 0, 4) === ZIP_SIGNATURE,
      options,
      setting: { tz: location.tz, country: location.country, fields: liveFields(location), now },
      locationId,
      secretKey: context.settings.secretKey,
    }),
  );

  const ids = candidates.map(({ id }) => id);
  const known = await readKnownGuests(context.db, locationId, ids, now);
  const rows = markSkips(candidates, known, options.skipEnded);
  const room = Math.max(0, LIMITS.liveEntries - known.live.length);
  const people = idsByPerson(candidates);
  return {
    preview: { rows, ...reading, counts: countRows(rows, reading.problems), room },
    newGuests: candidates.flatMap(({ id, guest }, order) =>
      rows[order]?.skip
        ? []
        : { ...guest, id, order, namesakeIds: people.get(personKey(guest)) ?? [] },
    ),
    readAt: now,
  };
}
