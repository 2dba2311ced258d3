import { can } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { TeamMember } from '@turnlark/rules/types/team';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { writeOnce } from '../http/writeOnce';
import { readTeam } from './queries';

interface OwnerRequest {
  member: Member;
  idempotencyKey?: string;
}

/** Changes to one team take turns, or two owners could each remove the other. */
export async function lockTeam(
  db: Database,
  accountId: string,
  transaction: Transaction,
): Promise<void> {
  await db.Account.findByPk(accountId, { transaction, lock: transaction.LOCK.NO_KEY_UPDATE });
}

export function writeTeam<Outcome extends object>(
  context: ServerContext,
  { member: { id, accountId }, idempotencyKey }: OwnerRequest,
  request: unknown,
  write: (team: TeamMember[], transaction: Transaction) => Promise<Outcome>,
): Promise<{ outcome: Outcome; repeated: boolean }> {
  const attempt = { scope: accountId, actor: id, idempotencyKey, request };
  return writeOnce(context, attempt, async (transaction) => {
    await lockTeam(context.db, accountId, transaction);
    const team = await readTeam(context, accountId, transaction);
    // The caller may have lost the right while waiting for their turn.
    if (!team.some((member) => member.id === id && can(member.role, 'manageTeam')))
      throw new Refusal('forbidden', 'forbidden');
    return write(team, transaction);
  });
}
