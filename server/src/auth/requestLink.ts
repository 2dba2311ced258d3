import {
  LINK_LIFE_MIN,
  LINK_PATHS,
  SIGN_IN_CODE,
  type LinkPurpose,
} from '@turnlark/rules/mailedLinks';
import { Refusal } from '@turnlark/rules/refusal';
import { customAlphabet } from 'nanoid';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';
import { countInboxMail, countNetworkMail } from '../limits/mailQuota';
import { sendMail } from '../mail/sendMail';
import type { Letter } from '../mail/types';
import { randomToken } from '../randomToken';
import { noAccountLetter, resetLetter, signInLetter } from './letters';

const TOKEN_LENGTH = 32;
const randomCode = customAlphabet(SIGN_IN_CODE.alphabet, SIGN_IN_CODE.length);

/** Earlier links stay good, or a stranger could void one by asking for another. */
async function issueLink(
  { db, settings }: ServerContext,
  purpose: LinkPurpose,
  email: string,
): Promise<Letter> {
  const token = randomToken(TOKEN_LENGTH);
  const code = purpose === 'signIn' ? randomCode() : null;
  const [link] = await db.rows<{ userId: string | null }>(
    `INSERT INTO mailed_links (token_hash, code_hash, purpose, expires_at, user_id)
     VALUES ($1, $2, $3, now() + interval '${LINK_LIFE_MIN} minutes',
       (SELECT users.id FROM users JOIN members ON user_id = users.id
        WHERE users.email = $4 AND status = 'active' LIMIT 1))
     RETURNING user_id AS "userId"`,
    [keyedHash(settings, token), code && keyedHash(settings, code), purpose, email],
  );
  if (!link?.userId) return noAccountLetter(email);
  const url = `${settings.publicUrl}${LINK_PATHS[purpose]}/${token}`;
  return code ? signInLetter(email, url, code) : resetLetter(email, url);
}

async function mailIfMember(
  context: ServerContext,
  purpose: LinkPurpose,
  email: string,
): Promise<void> {
  if (await context.db.Member.findOne({ where: { email, status: 'active' } }))
    await sendMail(context, await issueLink(context, purpose, email));
}

/**
 * Every address is mailed, account or not, so that only its inbox can tell the difference. Past a
 * network's quota only accounts are, and the answer does not wait, so its timing tells nothing.
 */
export async function requestLink(
  context: ServerContext,
  purpose: LinkPurpose,
  { input: { email }, address }: { input: { email: string }; address: string },
): Promise<void> {
  const uncount = await countInboxMail(context, { purpose, email, address });
  if (context.parts.mailer && !(await countNetworkMail(context, address))) {
    // A failure stays counted, or the inbox's quota would tell who has an account.
    void mailIfMember(context, purpose, email).catch((error: Error) =>
      context.log.error({ type: error.name }, 'A link could not be issued'),
    );
    return;
  }
  const outcome = await sendMail(context, await issueLink(context, purpose, email));
  if (outcome === 'sent') return;
  await uncount();
  // Not a 503, which tells the app that the server itself is out of reach.
  throw new Refusal('conflict', outcome === 'failed' ? 'linkMailFailed' : 'linkMailNotSetUp');
}
