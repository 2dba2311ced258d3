import type { Member } from '@turnlark/rules/types/account';
import { DataTypes, type Sequelize } from 'sequelize';
import { idColumn, type Table } from './columns';

const { ARRAY, DATE, TEXT, UUID } = DataTypes;

export interface AccountModels {
  Account: Table<{ id: string; name: string }, 'id'>;
  User: Table<{ id: string; email: string; passwordHash: string }, 'id'>;
  Member: Table<Member & { userId: string | null }, 'id'>;
  Session: Table<
    { tokenHash: string; memberId: string; expiresAt: Date; kioskLocationId: string | null },
    'kioskLocationId'
  >;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    Account: sequelize.define('account', { id: idColumn(), name: TEXT }),
    User: sequelize.define('user', {
      id: { ...idColumn(), type: TEXT },
      email: TEXT,
      passwordHash: TEXT,
    }),
    Member: sequelize.define('member', {
      id: idColumn(),
      accountId: UUID,
      userId: TEXT,
      email: TEXT,
      role: TEXT,
      locationIds: ARRAY(UUID),
      status: TEXT,
    }),
    Session: sequelize.define('session', {
      tokenHash: { type: TEXT, primaryKey: true },
      memberId: UUID,
      expiresAt: DATE,
      kioskLocationId: UUID,
    }),
  };
}
