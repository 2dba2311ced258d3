import type { LinkPurpose } from '@turnlark/rules/mailedLinks';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';
import { countGuess } from '../limits/guesses';
import { openUserSession } from './sessions';

interface MailedLink {
  tokenHash: string;
  userId: string;
  email: string;
  state: 'good' | 'used' | 'expired';
}

const LINK_SQL = `SELECT token_hash AS "tokenHash", user_id AS "userId", email,
    CASE WHEN used_at IS NOT NULL THEN 'used' WHEN expires_at <= now() THEN 'expired'
      ELSE 'good' END AS state
  FROM mailed_links JOIN users ON users.id = user_id`;

const LINK_PROBLEMS = { used: 'mailedLinkUsed', expired: 'mailedLinkExpired' } as const;
const CODE_PROBLEMS = { used: 'signInCodeUsed', expired: 'signInCodeExpired' } as const;

/** Refuses a link that is no good, and changes nothing. */
export async function findLink(
  { db, settings }: ServerContext,
  purpose: LinkPurpose,
  token: string,
): Promise<MailedLink> {
  const [link] = await db.rows<MailedLink>(`${LINK_SQL} WHERE token_hash = $1 AND purpose = $2`, [
    keyedHash(settings, token),
    purpose,
  ]);
  if (!link) throw new Refusal('invalid', 'mailedLinkWrong');
  if (link.state !== 'good') throw new Refusal('invalid', LINK_PROBLEMS[link.state]);
  return link;
}

export async function findLinkByCode(
  context: ServerContext,
  { email, code }: { email: string; code: string },
  address: string,
): Promise<MailedLink> {
  const { db, settings } = context;
  const forgive = await countGuess(context, 'code', `${email} ${address}`);
  const [link] = await db.rows<MailedLink>(`${LINK_SQL} WHERE email = $1 AND code_hash = $2`, [
    email,
    keyedHash(settings, code),
  ]);
  if (!link) throw fieldRefusal('code', 'signInCodeWrong');
  if (link.state !== 'good') throw fieldRefusal('code', CODE_PROBLEMS[link.state]);
  await forgive();
  return link;
}

/** Spends the link and its code, and signs in. If any step fails, the link stays good. */
export function redeemLink(
  context: ServerContext,
  { tokenHash, userId }: MailedLink,
  beforeSignIn?: (transaction: Transaction) => Promise<void>,
): Promise<{ token: string }> {
  const { db } = context;
  return db.sequelize.transaction(async (transaction) => {
    await db.User.findByPk(userId, { lock: true, transaction });
    const spent = await db.rows(
      `UPDATE mailed_links SET used_at = now()
       WHERE token_hash = $1 AND used_at IS NULL AND expires_at > clock_timestamp() RETURNING 1`,
      [tokenHash],
      transaction,
    );
    if (spent.length === 0) throw new Refusal('invalid', 'mailedLinkUsed');
    await beforeSignIn?.(transaction);
    return { token: await openUserSession(context, userId, transaction) };
  });
}
