import { can } from '@turnlark/rules/permissions';
import type { Routes } from '@turnlark/rules/routes/table';
import {
  editedAccess,
  memberOf,
  requireOtherOwner,
  storedAccess,
  type MemberAccess,
} from '@turnlark/rules/team';
import type { TeamMember } from '@turnlark/rules/types/team';
import type { Transaction } from 'sequelize';
import { deleteMember } from '../auth/members';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HandlerRequest } from '../http/handlers';
import { expireLinksMadeBy } from './inviteLinks';
import { readTeam } from './queries';
import { writeTeam } from './writeTeam';

/** Gives the access as it is stored, or refuses locations that are not the account's. */
export async function checkAccess(
  db: Database,
  accountId: string,
  asked: MemberAccess,
  transaction: Transaction,
): Promise<MemberAccess> {
  const where = { accountId, id: asked.locationIds };
  return storedAccess(asked, await db.Location.count({ where, transaction }));
}

export async function updateMember(
  context: ServerContext,
  request: HandlerRequest<Routes['updateMember']>,
): Promise<TeamMember> {
  const { db, notices } = context;
  const { id, input } = request;
  const { accountId } = request.member;
  await writeTeam(context, request, ['updateMember', id, input], async (team, transaction) => {
    const asked = editedAccess(team, id, input);
    const access = await checkAccess(db, accountId, asked, transaction);
    await db.Member.update(access, { where: { id }, transaction });
    if (!can(access.role, 'manageTeam')) await expireLinksMadeBy(context, id, transaction);
    return { id };
  });
  notices.publish('accessChanged', { memberId: id });
  return memberOf(await readTeam(context, accountId), id);
}

/** What they did stays in each guest's history. */
export async function removeMember(
  context: ServerContext,
  request: HandlerRequest<Routes['removeMember']>,
): Promise<void> {
  const { id } = request;
  await writeTeam(context, request, ['removeMember', id], async (team, transaction) => {
    requireOtherOwner(id, team);
    await deleteMember(context.db, memberOf(team, id), transaction);
    await expireLinksMadeBy(context, id, transaction);
    return { id };
  });
  context.notices.publish('accessChanged', { memberId: id });
}
