import type { VNode } from 'preact';
import { Icon } from '../page/Icon';
import { CancelPlace } from './CancelPlace';
import type { StandingProps } from './Standing';

export interface RepliesProps extends StandingProps {
  roomPath: string;
  askToCancel: boolean;
  toggleAsking?: () => void;
}

/** What a guest who still awaits their turn can tell the staff. Each button is a plain form. */
export function Replies(props: RepliesProps): VNode {
  const { state, roomPath, askToCancel, toggleAsking } = props;
  const { room } = props.words;
  const { stage, spot } = state.entry;
  const { longTerm } = state.venue;
  return (
    <div class={stage === 'notified' ? 'replies card' : 'replies'}>
      {stage === 'notified' && (
        <form action={`${roomPath}/confirm`} method="post">
          <button class="button">
            <Icon name={longTerm ? 'check' : 'walk'} />
            {longTerm ? room.offer.accept : room.onMyWay}
          </button>
        </form>
      )}
      {spot && !longTerm && (
        <form action={`${roomPath}/more-time`} method="post">
          <button class="button outline">{room.moreTime}</button>
        </form>
      )}
      <CancelPlace
        words={spot ? room.cancelPlace : room.cancelBooking}
        roomPath={roomPath}
        asking={askToCancel}
        onToggle={toggleAsking}
      />
    </div>
  );
}
