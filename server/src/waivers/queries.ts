import type { SignedWaiver } from '@turnlark/rules/waiver';
import type { Database } from '../db/database';
import { isoText } from '../db/rawTable';

export async function readWaiver(db: Database, entryId: string): Promise<SignedWaiver | null> {
  const [waiver] = await db.rows<SignedWaiver>(
    `SELECT waiver_text AS "waiverText", signature - 'waiverVersion' AS signature,
       ${isoText('waiver_signed_at')} AS "signedAt"
     FROM signatures JOIN entries ON entries.id = entry_id WHERE entry_id = $1`,
    [entryId],
  );
  return waiver ?? null;
}
