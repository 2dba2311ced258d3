import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { Transaction } from 'sequelize';
import { NIL } from 'uuid';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HandlerRequest } from '../http/handlers';
import { writeOnce } from '../http/writeOnce';
import { createMember } from './members';
import { hashPassword } from './passwords';
import { openSession } from './sessions';
import { signIn } from './signIn';

const FIRST_ACCOUNT_LOCK = 7_406_012;

async function claimFirstAccount(db: Database, transaction: Transaction): Promise<void> {
  await db.rows('SELECT pg_advisory_xact_lock($1)', [FIRST_ACCOUNT_LOCK], transaction);
  if (await db.Account.findOne({ transaction })) throw new Refusal('forbidden', 'signUpClosed');
}

export async function signUp(
  context: ServerContext,
  request: HandlerRequest<Routes['signUp']>,
): Promise<{ token: string }> {
  const { db, settings } = context;
  const { email, password, businessName } = request.input;
  const passwordHash = await hashPassword(password);
  const { outcome, repeated } = await writeOnce(
    context,
    {
      scope: NIL,
      actor: email,
      idempotencyKey: request.idempotencyKey,
      request: ['signUp', businessName],
    },
    async (transaction) => {
      if (!settings.openSignUp) await claimFirstAccount(db, transaction);
      const { id: accountId } = await db.Account.create({ name: businessName }, { transaction });
      const memberId = await createMember(
        db,
        { accountId, email, passwordHash, role: 'owner', locationIds: [] },
        transaction,
      );
      return { memberId };
    },
  );
  // A repeat is a sign-in, so that the key alone opens nothing.
  return repeated
    ? signIn(context, request)
    : { token: await openSession(context, outcome.memberId) };
}
