import { Refusal } from '@turnlark/rules/refusal';
import {
  inboundSchema,
  statusUpdateSchema,
  type Inbound,
  type StatusUpdate,
} from '@turnlark/rules/schemas/gateway';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { isRecord } from '@turnlark/rules/schemas/parts';
import { inSlices } from '../inSlices';
import { meets, statusFor, textAt, valuesAt, type Conditions } from './payload';
import type { CallbackProfile } from './profile';

/** A few milliseconds of checking. One body can hold a third of a million events. */
const EVENTS_PER_TURN = 25;

interface Callback {
  query: object;
  body: unknown;
}

interface Reading<Item> {
  items: Item[];
  /** Of the first event that passed the filter and could not be read. */
  refusal?: Refusal;
}

async function readEvents<Item>(
  { query, body }: Callback,
  { each = '', when }: { each?: string; when?: Conditions },
  read: (event: object) => Item | undefined,
): Promise<Reading<Item>> {
  const reading: Reading<Item> = { items: [] };

  function take(found: object): void {
    const event = { ...query, ...found };
    try {
      const item = meets(event, when) && read(event);
      if (item) reading.items.push(item);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reading.refusal ??= error;
    }
  }

  const events = valuesAt(body ?? {}, each).filter(isRecord);
  for await (const slice of inSlices(events, EVENTS_PER_TURN)) slice.forEach(take);
  return reading;
}

export function readReplies(
  callback: Callback,
  profile: NonNullable<CallbackProfile['inbound']>,
): Promise<Reading<Inbound>> {
  return readEvents(callback, profile, (event) =>
    parseInput(inboundSchema, {
      from: textAt(event, profile.from),
      body: textAt(event, profile.body),
      id: textAt(event, profile.id),
    }),
  );
}

export function readStatuses(
  callback: Callback,
  profile: NonNullable<CallbackProfile['status']>,
): Promise<Reading<StatusUpdate>> {
  return readEvents(callback, profile, (event) => {
    const word = textAt(event, profile.value);
    const status = word && statusFor(word, profile.map);
    // Gateways report steps that change nothing here, such as "buffered".
    if (word && !status) return undefined;
    return parseInput(statusUpdateSchema, { providerId: textAt(event, profile.id), status });
  });
}
