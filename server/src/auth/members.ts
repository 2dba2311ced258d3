import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import { UniqueConstraintError, type Transaction } from 'sequelize';
import type { Database } from '../db/database';

type NewMember = Omit<Member, 'id' | 'status'> & { passwordHash: string };

/** Adds a person who can sign in, and gives their member id. */
export async function createMember(
  db: Database,
  { passwordHash, ...member }: NewMember,
  transaction?: Transaction,
): Promise<string> {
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
