import { Refusal } from '@turnlark/rules/refusal';
import type { privacyRoutes } from '@turnlark/rules/routes/privacy';
import type { Handlers } from '../http/handlers';
import { erasePerson } from './erasePerson';
import { queuePurge } from './purge';
import { countPurgeable, findVisits } from './queries';

export const privacyHandlers: Handlers<typeof privacyRoutes> = {
  countPurgeable: async (context, { id, input }) => ({
    count: await countPurgeable(context, id, input.days),
  }),

  purge: async (context, { id, member }) => {
    const location = await context.db.Location.findByPk(id, { attributes: ['retentionDays'] });
    if (!location?.retentionDays) throw new Refusal('conflict', 'noRetention');
    const count = await countPurgeable(context, id, location.retentionDays);
    await queuePurge(context.db, { locationId: id, actor: member.email });
    return { count };
  },

  findPerson: async ({ db }, { member, input }) => {
    const visits = await findVisits(db, member.accountId, input.phone);
    return {
      entries: visits.reduce((sum, { entries }) => sum + entries, 0),
      live: visits.reduce((sum, { live }) => sum + live, 0),
    };
  },

  erasePerson: async (context, { member, input }) => ({
    erased: await erasePerson(context, member, input.phone),
  }),
};
