import type { KeyValueStorage, ListableStorage } from '@/services/storage/types';
import { inOrderMade, type PendingEdit } from './editsSlice';

/**
 * Storage for redux-persist that gives each edit a row of its own. A tab writes and removes only
 * the rows it knows of, so it cannot overwrite another tab's.
 */
export function createEditRows(storage: ListableStorage, listName: string): KeyValueStorage {
  const known = new Set<string>();

  async function read(key: string): Promise<PendingEdit[]> {
    const rowKeys = (await storage.getAllKeys()).filter((name) => name.startsWith(`${key}.`));
    const rows = await Promise.all(rowKeys.map((rowKey) => storage.getItem(rowKey)));
    rowKeys.forEach((rowKey) => known.add(rowKey));
    return rows.flatMap((row) => (row ? [JSON.parse(row) as PendingEdit] : [])).sort(inOrderMade);
  }

  async function write(key: string, edits: PendingEdit[]): Promise<void> {
    const rows = new Map(edits.map((edit) => [`${key}.${edit.id}`, edit]));
    const removed = [...known].filter((rowKey) => !rows.has(rowKey));
    const added = [...rows].filter(([rowKey]) => !known.has(rowKey));
    removed.forEach((rowKey) => known.delete(rowKey));
    added.forEach(([rowKey]) => known.add(rowKey));
    await Promise.all([
      ...removed.map((rowKey) => storage.removeItem(rowKey)),
      ...added.map(([rowKey, edit]) => storage.setItem(rowKey, JSON.stringify(edit))),
    ]);
  }

  // redux-persist's format is a JSON object whose values are JSON again.
  return {
    getItem: async (key) => JSON.stringify({ [listName]: JSON.stringify(await read(key)) }),
    setItem: (key, value) => {
      const list = (JSON.parse(value) as Record<string, string>)[listName] ?? '[]';
      const queued = (JSON.parse(list) as PendingEdit[]).filter((edit) => !edit.sendsText);
      return write(key, queued);
    },
    removeItem: (key) => write(key, []),
  };
}
