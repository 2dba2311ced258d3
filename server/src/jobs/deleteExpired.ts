import type { Database } from '../db/database';

const RECEIPT_DAYS = 30;

export async function deleteExpired(db: Database): Promise<void> {
  await db.rows('DELETE FROM sessions WHERE expires_at <= now()');
  // Kept for a while, so that a late visitor is told what became of their link.
  await db.rows(`DELETE FROM mailed_links WHERE expires_at < now() - interval '7 days'`);
  await db.rows('DELETE FROM rate_limits WHERE expire <= extract(epoch FROM now()) * 1000');
  await db.rows(`DELETE FROM receipts WHERE created_at < now() - interval '${RECEIPT_DAYS} days'`);
}
