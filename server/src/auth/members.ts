import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { Membership } from '@turnlark/rules/types/team';
import { UniqueConstraintError, type Transaction } from 'sequelize';
import type { Database } from '../db/database';

type NewMember = Omit<Member, 'id' | 'status'> & { passwordHash: string };

/** Makes sign-ups and accepted invites for one address take turns. */
export async function lockEmail(
  db: Database,
  email: string,
  transaction?: Transaction,
): Promise<void> {
  await db.rows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email], transaction);
}

/** Adds a person who can sign in, and gives their member id. */
export async function createMember(
  db: Database,
  { passwordHash, ...member }: NewMember,
  transaction?: Transaction,
): Promise<string> {
  await lockEmail(db, member.email, transaction);
  try {
    const user = await db.User.create({ email: member.email, passwordHash }, { transaction });
    const { id } = await db.Member.create(
      { ...member, userId: user.id, status: 'active' },
      { transaction },
    );
    return id;
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new Refusal('conflict', 'emailTaken', { fields: { email: { code: 'emailTaken' } } });
  }
}

/** Ends their sign-ins. Someone who leaves their last team is forgotten, which frees the address. */
export async function deleteMember(
  db: Database,
  { id, email }: Pick<Member, 'id' | 'email'>,
  transaction: Transaction,
): Promise<void> {
  const user = await db.User.findOne({ where: { email }, lock: true, transaction });
  await db.Member.destroy({ where: { id }, transaction });
  if (user && (await db.Member.count({ where: { userId: user.id }, transaction })) === 0)
    await user.destroy({ transaction });
}

/** A person's businesses, starting with the one that they last joined or switched to. */
export function listMemberships(
  db: Database,
  userId: string,
  transaction?: Transaction,
): Promise<Membership[]> {
  return db.rows<Membership>(
    `SELECT members.id AS "memberId", accounts.name AS "businessName", role
     FROM members JOIN accounts ON accounts.id = account_id
     WHERE user_id = $1 AND status = 'active'
     ORDER BY coalesce(chosen_at, members.created_at) DESC`,
    [userId],
    transaction,
  );
}

/** The id of the member that a sign-in opens. Call it only for someone who has proved who they are. */
export async function chooseMembership(
  db: Database,
  userId: string,
  transaction?: Transaction,
): Promise<string> {
  const [latest] = await listMemberships(db, userId, transaction);
  if (!latest) throw new Refusal('signedOut', 'wrongCredentials');
  return latest.memberId;
}
