import { isAwaitingTurn } from '@turnlark/rules/line/order';
import { Refusal } from '@turnlark/rules/refusal';
import type { ActionRequest } from '@turnlark/rules/schemas/entry';
import type { ServerContext } from '../../src/context';
import { sharedLimiter } from '../../src/limits/limiter';
import type { GuestLink } from './queries';

type GuestAction = (context: ServerContext, link: GuestLink) => Promise<void>;

/** Time tells a double tap apart. A form key would not: the second tap may land on the next page. */
const ONE_TAP = { name: 'moreTime', max: 1, windowMin: 0.5 };

/** A page that is out of date changes nothing: the guest is shown where things stand instead. */
async function act({ line }: ServerContext, link: GuestLink, input: ActionRequest): Promise<void> {
  if (!isAwaitingTurn(link)) return;
  const { locationId, entryId } = link;
  try {
    await line.write({ locationId, command: { type: 'act', entryId, input }, actor: 'guest' });
  } catch (error) {
    if (!(error instanceof Refusal && error.kind === 'conflict')) throw error;
  }
}

const askForMoreTime: GuestAction = async (context, link) => {
  const taps = sharedLimiter(context, ONE_TAP);
  if (!(await taps.take(link.entryId)).allowed) return;
  try {
    await act(context, link, { action: 'moreTime' });
  } catch (error) {
    await taps.reset(link.entryId);
    throw error;
  }
};

/** By the last part of the address that each button posts to. */
export const GUEST_ACTIONS: Record<string, GuestAction> = {
  confirm: (context, link) => act(context, link, { action: 'confirm' }),
  'more-time': askForMoreTime,
  // Staff may cancel a guest who is being served. The guest may not.
  cancel: (context, link) => act(context, link, { action: 'cancel', expectedStatus: link.status }),
};
