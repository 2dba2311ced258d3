import { formatInZone } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { VNode } from 'preact';
import { Icon } from '../page/Icon';
import { fill } from '../page/words';
import { Replies, type RepliesProps } from './Replies';
import { Room, type RoomProps } from './Room';
import { wordStage, type StandingProps } from './Standing';

export interface Freshness {
  /** "still" is the page as the server drew it. */
  connection: 'still' | 'live' | 'reconnecting';
  updatedAt: Instant;
}

export interface RoomPageProps extends RoomProps, RepliesProps {
  joinPath: string;
  freshness: Freshness;
  /** Whether the page chimes when the guest is called. Only its script can offer that. */
  ringer?: { on: boolean; toggle: () => void };
}

/** Link previews show this, so it never names the guest. */
export function roomTitle({ words, state: { entry, position, venue } }: StandingProps): string {
  const standing =
    entry.stage === 'waiting'
      ? fill(words.room.placeTitle, { position: position ?? '' })
      : wordStage(words, venue, entry.stage).title;
  return `${standing} · ${venue.name}`;
}

function FreshnessLine({ words, state, freshness, roomPath }: RoomPageProps): VNode {
  const { connection, updatedAt } = freshness;
  const time = formatInZone(updatedAt, state.venue.tz, 'time', words.language);
  return (
    <p class={`caption freshness ${connection}`}>
      <span role="status">{fill(words.room.freshness[connection], { time })}</span>
      {connection !== 'live' && <a href={roomPath}>{words.room.freshness.refresh}</a>}
    </p>
  );
}

/** Drawn by the server, then kept live by the browser. */
export function RoomPage(props: RoomPageProps): VNode {
  const { words, state, joinPath, ringer } = props;
  const { stage } = state.entry;
  return (
    <Room replies={<Replies {...props} />} {...props}>
      {(stage === 'cancelled' || stage === 'no_show') && (
        <a class="button outline" href={joinPath}>
          {words.room.joinAgain}
        </a>
      )}
      {ringer && stage === 'waiting' && !state.venue.longTerm && (
        <button class="text-button ringer" aria-pressed={ringer.on} onClick={ringer.toggle}>
          <Icon name={ringer.on ? 'check' : 'sound'} />
          {words.room.ring}
        </button>
      )}
      <FreshnessLine {...props} />
    </Room>
  );
}
