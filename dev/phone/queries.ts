import type { Database } from '../../server/src/db/database';
import { KEPT_MESSAGES } from './Handset';
import type { Inbox, PhoneText } from './types';

/** Texts that the stand-in gateway never saw: the demo's, and those of earlier runs. */
export async function readStoredTexts(db: Database): Promise<PhoneText[]> {
  const rows = await db.rows<Omit<PhoneText, 'at'> & { at: Date }>(
    `SELECT messages.id, phone, direction = 'in' AS "fromGuest", messages.channel, body,
            messages.created_at AS at
       FROM messages JOIN entries ON entries.id = entry_id
      WHERE phone IS NOT NULL AND messages.status IN ('sent', 'delivered', 'received')
        AND (ended_at IS NULL OR provider_id IS NOT NULL OR messages.created_at > now() - interval '2 hours')
      ORDER BY messages.created_at DESC, seq DESC LIMIT $1`,
    [KEPT_MESSAGES],
  );
  return rows.reverse().map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function readNames(db: Database, texts: PhoneText[]): Promise<Inbox['names']> {
  const rows = await db.rows<{ phone: string; name: string }>(
    `SELECT DISTINCT ON (phone) phone, name FROM entries
      WHERE phone = ANY($1) ORDER BY phone, created_at DESC`,
    [texts.map(({ phone }) => phone)],
  );
  return Object.fromEntries(rows.map(({ phone, name }) => [phone, name]));
}
