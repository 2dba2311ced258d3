import { createMember } from '../../server/src/auth/members';
import { hashPassword } from '../../server/src/auth/passwords';
import type { Database } from '../../server/src/db/database';
import { addLocation } from '../../server/src/locations/commands';
import { DEMO_LOCATIONS } from './locations';
import { DEMO_LOGINS, DEMO_PASSWORD } from './logins';

const ACCOUNT = { id: '4a7b0c52-6f1e-4d3a-9b58-0c1d2e3f4a00', name: 'Harbor Kitchen' };

/** Loads the demo's account, locations and team, once. Later changes to them are kept. */
export async function loadBusiness(db: Database): Promise<void> {
  if (await db.Account.findByPk(ACCOUNT.id)) return;
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  // This computer's zone, so that the times on screen agree with its clock.
  const tz = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  await db.sequelize.transaction(async (transaction) => {
    await db.Account.create(ACCOUNT, { transaction });
    for (const location of DEMO_LOCATIONS) {
      await addLocation(db, transaction, ACCOUNT.id, { ...location, tz, country: 'US' });
    }
    for (const login of DEMO_LOGINS) {
      await createMember(db, { ...login, accountId: ACCOUNT.id, passwordHash }, transaction);
    }
  });
}
