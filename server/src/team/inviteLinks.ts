import { Refusal } from '@turnlark/rules/refusal';
import { INVITE_DAYS, memberOf } from '@turnlark/rules/team';
import { DAY_MS } from '@turnlark/rules/time';
import type { Member } from '@turnlark/rules/types/account';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';
import { randomToken } from '../randomToken';
import { writeTeam } from './writeTeam';

const TOKEN_LENGTH = 32;

/** Only a link's hash is kept, so each copy or resend is a new link. Earlier ones stay good. */
export async function makeInviteLink(
  context: ServerContext,
  owner: Member,
  id: string,
): Promise<{ invited: Member; inviteUrl: string }> {
  const { db, settings, parts } = context;
  // Without an idempotency key, so that no receipt holds the link.
  const { outcome } = await writeTeam(
    context,
    { member: owner },
    null,
    async (team, transaction) => {
      const invited = memberOf(team, id);
      if (!invited.invite) throw new Refusal('conflict', 'inviteAccepted');
      const token = randomToken(TOKEN_LENGTH);
      const expiresAt = new Date(parts.clock() + INVITE_DAYS * DAY_MS);
      await db.rows(
        `INSERT INTO invite_links (token_hash, account_id, member_id, expires_at, made_by)
       VALUES ($1, $2, $3, $4, $5)`,
        [keyedHash(settings, token), owner.accountId, id, expiresAt, owner.id],
        transaction,
      );
      return { invited, inviteUrl: `${settings.publicUrl}/invite/${token}` };
    },
  );
  return outcome;
}

/** A former owner must not get back in through a link that they made for someone else. */
export async function expireLinksMadeBy(
  { db, parts }: ServerContext,
  memberId: string,
  transaction: Transaction,
): Promise<void> {
  await db.rows(
    'UPDATE invite_links SET expires_at = least(expires_at, $2) WHERE made_by = $1',
    [memberId, new Date(parts.clock())],
    transaction,
  );
}
