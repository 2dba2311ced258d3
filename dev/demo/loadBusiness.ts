import { createMember } from '../../server/src/auth/members';
import { hashPassword } from '../../server/src/auth/passwords';
import type { Database } from '../../server/src/db/database';
import { addLocation } from '../../server/src/locations/commands';
import { DEMO_LOCATIONS } from './locations';
import { DEMO_ACCOUNT, DEMO_LOGINS, DEMO_PASSWORD } from './logins';

/** Loads the demo's account, locations and team, once. Later changes to them are kept. */
export async function loadBusiness(db: Database): Promise<void> {
  if (await db.Account.findByPk(DEMO_ACCOUNT.id)) return;
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  // This computer's zone, so that the times on screen agree with its clock.
  const tz = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  await db.sequelize.transaction(async (transaction) => {
    await db.Account.create(DEMO_ACCOUNT, { transaction });
    for (const location of DEMO_LOCATIONS) {
      await addLocation(db, transaction, DEMO_ACCOUNT.id, { ...location, tz, country: 'US' });
    }
    for (const login of DEMO_LOGINS) {
      await createMember(db, { ...login, accountId: DEMO_ACCOUNT.id, passwordHash }, transaction);
    }
  });
}
