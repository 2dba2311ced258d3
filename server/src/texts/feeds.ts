import { CHANNELS } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { traitsOf } from '../gateway/channels';
import { gotThrough, withhold, type SendOutcome } from './attempt';
import { claimTexts, type ClaimedText } from './queue';
import { bookSlots, lockTimetable, slotMs, type LimitedChannel } from './slots';

/** Slots are booked no further ahead, so that a ready text always finds one soon. */
const BOOK_AHEAD_MS = 50;
/** A claim starts this long before the first free slot. */
const LEAD_MS = 25;

/** Hands the sender the texts of some channels, as fast as their gateway takes them. */
interface Feed {
  claim(inFlight: Map<string, number>): Promise<ClaimedText[]>;
  noteOutcome?(text: ClaimedText, outcome: SendOutcome): void;
}

function limitedFeed(context: ServerContext, limited: LimitedChannel, wake: () => void): Feed {
  const { db } = context;
  const gapMs = slotMs(limited);
  let resting = false;
  let moved = false;

  function rest(ms: number): void {
    resting = true;
    const resume = (): void => {
      resting = false;
      wake();
    };
    setTimeout(resume, Math.max(0, ms)).unref();
  }

  async function claim(
    inFlight: Map<string, number>,
    transaction: Transaction,
  ): Promise<ClaimedText[]> {
    const freeInMs = (await lockTimetable(db, limited, transaction)) ?? BOOK_AHEAD_MS;
    if (freeInMs >= BOOK_AHEAD_MS) {
      rest(freeInMs - LEAD_MS);
      return [];
    }
    const atMost = Math.ceil((BOOK_AHEAD_MS - freeInMs) / gapMs);
    const channels = [limited.channel];
    const texts = await claimTexts(db, { inFlight, channels, atMost }, transaction);
    if (texts.length === 0 && !moved) return [];

    const outgoing = texts.filter((text) => !withhold(context, text));
    const booking = { count: outgoing.length, moved };
    moved = false;
    const firstAt = await bookSlots(db, limited, booking, transaction);
    for (const [index, text] of outgoing.entries()) text.slotAt = firstAt + index * gapMs;
    if (texts.length > 0) rest(firstAt + outgoing.length * gapMs - LEAD_MS - performance.now());
    return texts;
  }

  return {
    claim: async (inFlight) =>
      resting ? [] : db.sequelize.transaction((transaction) => claim(inFlight, transaction)),
    noteOutcome: ({ channel, slotAt }, outcome) => {
      if (channel === limited.channel && (slotAt === undefined || gotThrough(outcome)))
        moved = true;
    },
  };
}

/** One feed for the channels with no limit, and one for each of the others. */
export function openFeeds(context: ServerContext, wake: () => void): Feed[] {
  const limited = CHANNELS.flatMap((channel) => {
    const perSecond = traitsOf(context.parts, channel)?.perSecond;
    return perSecond ? { channel, perSecond } : [];
  });
  const channels = CHANNELS.filter((channel) => limited.every((each) => each.channel !== channel));
  const feeds = limited.map((each) => limitedFeed(context, each, wake));
  if (channels.length > 0)
    feeds.push({ claim: (inFlight) => claimTexts(context.db, { inFlight, channels }) });
  return feeds;
}
