import { sharedLookup } from '../db/sharedLookup';
import type { ClaimedText } from './queue';

/** A later text of the same kind to the same guest, which has gone out or is about to. */
export const findReplacement = sharedLookup<Pick<ClaimedText, 'id'>, { id: string }>(
  'id uuid',
  `SELECT newer.id FROM messages older JOIN messages newer USING (entry_id, kind)
   WHERE older.id = asked.id AND newer.seq > older.seq
     AND newer.status IN ('queued', 'sent', 'delivered') LIMIT 1`,
);
