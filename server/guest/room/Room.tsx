import type { ComponentChildren, VNode } from 'preact';
import { Icon } from '../page/Icon';
import { Note } from '../page/Note';
import { Shell } from '../page/Shell';
import { fill } from '../page/words';
import { Standing, type StandingProps } from './Standing';

export interface RoomProps extends StandingProps {
  roomPath: string;
  /** The business's content, from `renderRichText`. */
  contentHtml: string;
}

interface RoomLayoutProps extends RoomProps {
  replies: ComponentChildren;
  /** The foot of the page. */
  children: ComponentChildren;
}

function WaiverPrompt({ words, roomPath }: RoomProps): VNode {
  const { title, body, action } = words.room.waiverPending;
  return (
    <section class="card stack question warning">
      <div>
        <h2>{title}</h2>
        <p>{body}</p>
      </div>
      <a class="button" href={`${roomPath}/waiver`}>
        <Icon name="pen" />
        {action}
      </a>
    </section>
  );
}

/** The cards of a waiting room, the most urgent first. */
export function Room({ replies, children, ...props }: RoomLayoutProps): VNode {
  const { words, state, contentHtml } = props;
  const { name, partySize, ticket, stage, spot, extraTimeMin, waiverPending } = state.entry;
  const awaitsTurn = spot !== null || stage === 'upcoming';
  const isCalled = stage === 'notified' || stage === 'confirmed';
  const details = [
    name,
    fill(words.room.party, { size: partySize }),
    ticket !== null && fill(words.room.ticket, { ticket }),
  ];
  return (
    <div class="room" data-stage={stage}>
      <Shell heading={state.venue.name} subheading={details.filter(Boolean).join(' · ')}>
        <section class="card standing" aria-live={stage === 'notified' ? 'assertive' : 'polite'}>
          <Standing words={words} state={state} />
          {spot && extraTimeMin > 0 && (
            <Note icon="clock" tone="brand">
              {fill(words.room.extraTime, { minutes: extraTimeMin })}
            </Note>
          )}
        </section>
        {isCalled && replies}
        {awaitsTurn && waiverPending && <WaiverPrompt {...props} />}
        {(awaitsTurn || stage === 'serving') && contentHtml && (
          <section class="card content">
            <h2>{words.room.content}</h2>
            <div class="rich" dangerouslySetInnerHTML={{ __html: contentHtml }} />
          </section>
        )}
        {awaitsTurn && !isCalled && replies}
        {children}
      </Shell>
    </div>
  );
}
