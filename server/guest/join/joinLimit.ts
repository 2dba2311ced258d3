import { LIMITS } from '@turnlark/rules/limits';
import type { Location } from '@turnlark/rules/types/location';
import type { ServerContext } from '../../src/context';
import { sharedLimiter, type Usage } from '../../src/limits/limiter';

const windowMin = LIMITS.joinWindowMin;

/** Counts a self-join against its address. Staff hear once a window that a limit has tripped. */
export async function countJoin(
  context: ServerContext,
  { id, joinsPerAddress: max }: Location,
  address: string | undefined,
): Promise<Usage> {
  const joins = sharedLimiter(context, { name: 'joins', max, windowMin });
  const key = `${id} ${address}`;
  const usage = await joins.take(key);
  if (usage.allowed) return usage;

  // A crowd's refused tries must not use up the limit that staff are about to raise.
  await joins.giveBack(key);
  const alerts = sharedLimiter(context, { name: 'joinAlerts', max: 1, windowMin });
  if ((await alerts.take(`${id} ${max}`)).allowed)
    context.notices.publish('joinLimitHit', { locationId: id });
  return usage;
}
