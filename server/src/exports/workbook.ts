import { Refusal } from '@turnlark/rules/refusal';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { runInWorker, type TaskOptions } from '../threads/runInWorker';
import type { PackedSheet, StreamedSheet } from './types';
import type { writeWorkbook } from './xlsx';

const TASK: TaskOptions = {
  name: 'writeWorkbook',
  memoryMb: 400,
  timeoutMs: 60_000,
  tooHeavy: { code: 'workbookTooHeavy' },
};
const MOST_BYTES = 50_000_000;
const MOST_WAITING = 8;

/** A workbook is made whole in memory, so a process makes one at a time. */
const inTurn = pLimit(1);

async function pack(sheets: StreamedSheet[]): Promise<PackedSheet[]> {
  const packed: PackedSheet[] = [];
  let bytes = 0;
  for (const sheet of sheets) {
    const rows: Blob[] = [];
    for await (const batch of sheet.rows) {
      const blob = new Blob([JSON.stringify(batch)]);
      bytes += blob.size;
      if (bytes > MOST_BYTES) throw new Refusal('tooLarge', TASK.tooHeavy.code);
      rows.push(blob);
    }
    packed.push({ ...sheet, rows });
  }
  return packed;
}

export function buildWorkbook(
  context: ServerContext,
  sheets: StreamedSheet[],
): Promise<Uint8Array> {
  if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal('throttled', 'exportsBusy');
  return inTurn(async () => runInWorker<typeof writeWorkbook>(context, TASK, await pack(sheets)));
}
