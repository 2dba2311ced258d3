import { Refusal, type ProblemCode } from '@turnlark/rules/refusal';
import { whyInviteIsOver } from '@turnlark/rules/team';
import type { Member } from '@turnlark/rules/types/account';
import type { InviteView, TeamMember } from '@turnlark/rules/types/team';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';

export async function readTeam(
  { db, parts }: ServerContext,
  accountId: string,
  transaction?: Transaction,
): Promise<TeamMember[]> {
  const rows = await db.rows<Member & { expiresAt: Date }>(
    `SELECT id, account_id AS "accountId", email, role, location_ids AS "locationIds", status,
       (SELECT coalesce(max(expires_at), members.created_at) FROM invite_links
        WHERE member_id = members.id) AS "expiresAt"
     FROM members WHERE account_id = $1 ORDER BY email`,
    [accountId],
    transaction,
  );
  return rows.map(({ expiresAt, ...member }) => ({
    ...member,
    invite:
      member.status === 'invited'
        ? { expiresAt: expiresAt.toISOString(), isExpired: expiresAt.getTime() <= parts.clock() }
        : null,
  }));
}

type OpenInvite = { accountId: string; whyOver: null; memberId: string; view: InviteView };
type Invite = OpenInvite | { accountId: string; whyOver: ProblemCode };

interface InviteRow extends InviteView {
  accountId: string;
  memberId: string;
  status: Member['status'] | null;
  expiresAt: Date;
}

export async function readInvite(
  { db, settings, parts }: ServerContext,
  token: string,
  transaction?: Transaction,
): Promise<Invite> {
  const [row] = await db.rows<InviteRow>(
    `SELECT accounts.id AS "accountId", member_id AS "memberId", status, expires_at AS "expiresAt",
       accounts.name AS "businessName", email, role,
       ARRAY(SELECT name FROM locations WHERE id = ANY(location_ids) AND archived_at IS NULL
             ORDER BY name) AS "locationNames"
     FROM invite_links
     JOIN accounts ON accounts.id = invite_links.account_id
     LEFT JOIN members ON members.id = member_id
     WHERE token_hash = $1`,
    [keyedHash(settings, token)],
    transaction,
  );
  if (!row) throw new Refusal('missing', 'inviteUnknown');
  const { accountId, memberId, status, expiresAt, ...view } = row;
  const whyOver = whyInviteIsOver(status, expiresAt.getTime(), parts.clock());
  return whyOver ? { accountId, whyOver } : { accountId, whyOver, memberId, view };
}

export function requireOpen(invite: Invite): OpenInvite {
  if (invite.whyOver) throw new Refusal('conflict', invite.whyOver);
  return invite;
}
