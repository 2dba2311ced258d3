import { formatInZone } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { VNode } from 'preact';
import { Shell } from '../page/Shell';
import { fill } from '../page/words';
import { CancelPlace } from './CancelPlace';
import { Standing, type StandingProps } from './Standing';

export interface Freshness {
  /** "still" is the page as the server drew it. */
  connection: 'still' | 'live' | 'reconnecting';
  updatedAt: Instant;
}

export interface RoomPageProps extends StandingProps {
  roomPath: string;
  joinPath: string;
  askToCancel: boolean;
  freshness: Freshness;
}

/** Link previews show this, so it never names the guest. */
export function roomTitle({ words, state: { entry, position, venue } }: StandingProps): string {
  const standing =
    entry.stage === 'waiting'
      ? fill(words.room.placeTitle, { position: position ?? '' })
      : words.room.states[entry.stage].title;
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
  const { words, state, roomPath, joinPath, askToCancel } = props;
  const { name, partySize, ticket, stage, spot } = state.entry;
  const details = [
    name,
    fill(words.room.party, { size: partySize }),
    ticket !== null && fill(words.room.ticket, { ticket }),
  ];
  return (
    <Shell heading={state.venue.name} subheading={details.filter(Boolean).join(' · ')}>
      <section class="card standing" data-stage={stage} aria-live="polite">
        <Standing words={words} state={state} />
      </section>
      {(spot || stage === 'upcoming') && (
        <CancelPlace
          words={spot ? words.room.cancelPlace : words.room.cancelBooking}
          roomPath={roomPath}
          startAsking={askToCancel}
        />
      )}
      {(stage === 'cancelled' || stage === 'no_show') && (
        <a class="button outline" href={joinPath}>
          {words.room.joinAgain}
        </a>
      )}
      <FreshnessLine {...props} />
    </Shell>
  );
}
