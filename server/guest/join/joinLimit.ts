import { LIMITS } from '@turnlark/rules/limits';
import type { Location } from '@turnlark/rules/types/location';
import type { ServerContext } from '../../src/context';
import { sharedRuns } from '../../src/db/sharedRuns';
import { sharedLimiter, type Usage } from '../../src/limits/limiter';

const windowMin = LIMITS.joinWindowMin;

interface Join {
  location: Location;
  address: string | undefined;
}

/** Counts a self-join against its address. */
export type JoinCounter = (join: Join) => Promise<Usage>;

/** Staff hear once a window that a limit has tripped. */
async function countJoins(
  context: ServerContext,
  { location, address }: Join,
  tries: number,
): Promise<Usage[]> {
  const { id, joinsPerAddress: max } = location;
  const joins = sharedLimiter(context, { name: 'joins', max, windowMin });
  const key = `${id} ${address}`;
  const usages = await joins.takeEach(key, tries);
  const refused = usages.filter(({ allowed }) => !allowed).length;
  if (refused === 0) return usages;

  // A crowd's refused tries must not use up the limit that staff are about to raise.
  await joins.giveBack(key, refused);
  const alerts = sharedLimiter(context, { name: 'joinAlerts', max: 1, windowMin });
  if ((await alerts.take(`${id} ${max}`)).allowed)
    context.notices.publish('joinLimitHit', { locationId: id });
  return usages;
}

/** A venue's joins all count on one row, so those that come together share a statement. */
export function createJoinCounter(context: ServerContext): JoinCounter {
  return sharedRuns(
    ({ location, address }: Join) => `${location.id} ${location.joinsPerAddress} ${address}`,
    (joins) => countJoins(context, joins[0], joins.length),
  );
}
