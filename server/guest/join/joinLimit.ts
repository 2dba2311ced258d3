import { LIMITS } from '@turnlark/rules/limits';
import type { Location } from '@turnlark/rules/types/location';
import DataLoader from 'dataloader';
import type { ServerContext } from '../../src/context';
import { sharedLimiter, type Usage } from '../../src/limits/limiter';

const windowMin = LIMITS.joinWindowMin;

/** Counts a self-join against its address. */
export type JoinCounter = (location: Location, address: string | undefined) => Promise<Usage>;

/** Staff hear once a window that a limit has tripped. */
async function countJoins(
  context: ServerContext,
  { id, joinsPerAddress: max }: Location,
  address: string | undefined,
  tries: number,
): Promise<Usage[]> {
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

/** A venue's joins all count on one row, so those of one event-loop turn share a statement. */
export function createJoinCounter(context: ServerContext): JoinCounter {
  const gathering = new Map<string, DataLoader<Location, Usage>>();

  return (location, address) => {
    const crowd = `${location.id} ${location.joinsPerAddress} ${address}`;
    const loader =
      gathering.get(crowd) ??
      new DataLoader<Location, Usage>(
        (tries) => {
          gathering.delete(crowd);
          return countJoins(context, location, address, tries.length);
        },
        { cache: false },
      );
    gathering.set(crowd, loader);
    return loader.load(location);
  };
}
