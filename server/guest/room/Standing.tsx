import { waitRange } from '@turnlark/rules/line/quotes';
import { formatInZone } from '@turnlark/rules/time';
import type { VNode } from 'preact';
import { Headline, type Emblem } from '../page/Headline';
import { fill, wordRange, type Words } from '../page/words';
import type { OwnEntry, RoomState, Venue } from './state';

export type RoomWords = Pick<Words, 'language' | 'wait' | 'room'>;

export interface StandingProps {
  words: RoomWords;
  state: RoomState;
}

const STEPS = ['joined', 'close', 'turn'] as const;
const CLOSE_FROM_POSITION = 3;

type HeadlineStage = Exclude<OwnEntry['stage'], 'waiting'>;

const EMBLEMS: Record<HeadlineStage, Emblem> = {
  upcoming: { icon: 'calendar', tone: 'brand' },
  notified: { icon: 'bell', tone: 'calling' },
  confirmed: { icon: 'walk', tone: 'success' },
  serving: { icon: 'smile', tone: 'brand' },
  served: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
  no_show: { icon: 'clock', tone: 'warning' },
};

function Progress({ words, at }: { words: RoomWords; at: (typeof STEPS)[number] }): VNode {
  return (
    <ol
      class={`progress ${at === 'turn' ? 'success' : 'brand'}`}
      aria-label={words.room.steps.label}
    >
      {STEPS.map((step, index) => (
        <li
          key={step}
          class={index <= STEPS.indexOf(at) ? 'reached' : undefined}
          aria-current={step === at ? 'step' : undefined}
        >
          {words.room.steps[step]}
        </li>
      ))}
    </ol>
  );
}

/** A booking is called at its time, so minutes worked out from its place would mislead. */
function wordOutlook({ words, state }: StandingProps, position: number): string | null {
  const { entry, pace, venue } = state;
  if (entry.appointmentAt)
    return fill(words.room.bookedFor, {
      time: formatInZone(entry.appointmentAt, venue.tz, 'time', words.language),
    });
  const range = waitRange(position, pace, venue);
  return range && fill(words.room.about, { range: wordRange(words.wait, range) });
}

function wordAdvice({ words: { room }, state }: StandingProps, isClose: boolean): string {
  if (!state.entry.getsTexts) return room.wontText;
  if (state.venue.longTerm) return room.longTerm;
  return isClose ? room.stayClose : room.willText;
}

/** On a long-term list a call is an offer to someone at home, not a summons to the front. */
export function wordStage(
  { room }: RoomWords,
  { longTerm }: Venue,
  stage: HeadlineStage,
): { title: string; body: string } {
  const isCalled = stage === 'notified' || stage === 'confirmed';
  return longTerm && isCalled ? room.offer[stage] : room.states[stage];
}

function Place({ words, state, position }: StandingProps & { position: number }): VNode {
  const outlook = wordOutlook({ words, state }, position);
  const isClose = position <= CLOSE_FROM_POSITION;
  return (
    <>
      <div class="place" aria-atomic="true">
        <h2>{words.room.place}</h2>
        <p class="position" data-testid="position">
          {position.toLocaleString(words.language)}
        </p>
        {position === 1 && <p class="pill brand">{words.room.next}</p>}
        {outlook && <p class="key-fact">{outlook}</p>}
      </div>
      <Progress words={words} at={isClose ? 'close' : 'joined'} />
      <p class="aside">{wordAdvice({ words, state }, isClose)}</p>
    </>
  );
}

/** One view for each stage of a visit. */
export function Standing({ words, state }: StandingProps): VNode | null {
  const { position, venue } = state;
  const { stage, appointmentAt, ticket } = state.entry;
  if (stage === 'waiting')
    return position === null ? null : <Place words={words} state={state} position={position} />;

  const isCalled = stage === 'notified' || stage === 'confirmed';
  return (
    <>
      <Headline {...EMBLEMS[stage]} {...wordStage(words, venue, stage)}>
        {stage === 'upcoming' && appointmentAt && (
          <p class="key-fact">
            {formatInZone(appointmentAt, venue.tz, 'dayAndTime', words.language)}
          </p>
        )}
        {isCalled && ticket !== null && (
          <p class="key-fact">{fill(words.room.ticket, { ticket })}</p>
        )}
      </Headline>
      {stage === 'confirmed' && <Progress words={words} at="turn" />}
    </>
  );
}
