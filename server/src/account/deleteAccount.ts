import { foldName } from '@turnlark/rules/names';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { Transaction } from 'sequelize';
import { NIL } from 'uuid';
import { checkPassword } from '../auth/checkPassword';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HandlerRequest } from '../http/handlers';

type Request = HandlerRequest<Routes['deleteAccount']>;

async function confirm(
  context: ServerContext,
  { member, input, tokenHash }: Request,
): Promise<void> {
  const account = await context.db.Account.findByPk(member.accountId);
  if (!account) throw new Refusal('signedOut', 'signedOut');
  if (foldName(input.confirmation) !== foldName(account.name))
    throw fieldRefusal('confirmation', 'notBusinessName');
  const attempt = { email: member.email, password: input.password, address: tokenHash };
  await checkPassword(context, attempt, fieldRefusal('password', 'currentPasswordWrong'));
}

/** Someone who also works for another business keeps their sign-in. */
async function deleteWithUsers(
  db: Database,
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  // Users before their members, as in a sign-in. Deletions that share a user take turns here.
  const users = await db.rows<{ id: string }>(
    `SELECT id FROM users WHERE id IN (SELECT user_id FROM members WHERE account_id = $1)
     ORDER BY id FOR UPDATE`,
    [accountId],
    transaction,
  );
  await db.Account.destroy({ where: { id: accountId }, transaction });
  await db.rows(
    `DELETE FROM users
     WHERE id = ANY($1) AND NOT EXISTS (SELECT FROM members WHERE user_id = users.id)`,
    [users.map(({ id }) => id)],
    transaction,
  );
}

/** Gives the ids of its locations. Foreign keys take whatever is not named here. */
async function deleteRows(
  db: Database,
  transaction: Transaction,
  accountId: string,
): Promise<string[]> {
  // Locations first: a write to a line locks its location and then needs the account's row.
  const locations = await db.rows<{ id: string }>(
    'DELETE FROM locations WHERE account_id = $1 RETURNING id',
    [accountId],
    transaction,
  );
  // No one can join the team from here on.
  await db.Account.findByPk(accountId, { transaction, lock: true });
  const members = await db.Member.findAll({ where: { accountId }, transaction });
  await deleteWithUsers(db, transaction, accountId);

  const locationIds = locations.map(({ id }) => id);
  await db.rows(
    `DELETE FROM receipts WHERE scope = ANY($1) OR (scope = $2 AND outcome->>'memberId' = ANY($3))`,
    [[accountId, ...locationIds], NIL, members.map(({ id }) => id)],
    transaction,
  );
  await db.rows(
    `SELECT graphile_worker.remove_job('purge ' || id) FROM unnest($1::uuid[]) id`,
    [locationIds],
    transaction,
  );
  return locationIds;
}

export async function deleteAccount(context: ServerContext, request: Request): Promise<void> {
  const { db, notices } = context;
  const { accountId } = request.member;
  await confirm(context, request);
  const locationIds = await db.sequelize.transaction((transaction) =>
    deleteRows(db, transaction, accountId),
  );
  notices.publish('accountChanged', { accountId });
  for (const locationId of locationIds) notices.publish('locationChanged', { locationId });
}
