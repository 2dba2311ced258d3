import { formatInZone } from '@turnlark/rules/time';
import type { VNode } from 'preact';
import { Icon, type IconName } from '../page/Icon';
import { fill, wordRange } from '../page/words';
import { JoinCode } from '../poster/JoinCode';
import type { Board } from './protocol';
import { wordGuest, type DisplayWords } from './words';

/** The type sizes of called names, largest first, with the most that fits in each. */
const SIZES = [
  { size: 'huge', rows: 3, letters: 8 },
  { size: 'large', rows: 4, letters: 11 },
  { size: 'medium', rows: 6, letters: Infinity },
];

/** In a narrow column a longer name is set smaller, so that it keeps its initial. */
const SHORT_NAME_LENGTH = 10;

interface PanelProps {
  words: DisplayWords;
  board: Board;
}

function sizeFor(names: string[]): string {
  const longest = Math.max(...names.map((name) => name.length));
  return (
    SIZES.find(({ rows, letters }) => names.length <= rows && longest <= letters)?.size ?? 'crowded'
  );
}

function Name({ text }: { text: string }): VNode {
  return <bdi class={text.length > SHORT_NAME_LENGTH ? 'long' : undefined}>{text}</bdi>;
}

function More({ words, count }: { words: DisplayWords; count: number }): VNode | null {
  if (count <= 0) return null;
  return <p class="more">{fill(words.more, { count: count.toLocaleString(words.language) })}</p>;
}

function Quiet({
  icon,
  text,
  detail,
}: {
  icon: IconName;
  text: string;
  detail?: string | null;
}): VNode {
  return (
    <p class="quiet">
      <Icon name={icon} />
      {text}
      {detail && <small>{detail}</small>}
    </p>
  );
}

export function CalledPanel({ words, board }: PanelProps): VNode {
  const names = board.called.map((guest) => wordGuest(words, guest));
  return (
    <section
      class={names.length > 0 ? 'panel called lit' : 'panel called'}
      aria-labelledby="called"
      aria-live="polite"
    >
      <h2 id="called">{words.called}</h2>
      {names.length === 0 ? (
        <Quiet icon="bell" text={words.nobodyCalled} />
      ) : (
        <ul class={sizeFor(names)}>
          {names.map((name, index) => (
            // Namesakes are counted from the end, so that only a new call makes an entrance.
            <li key={`${name} ${names.slice(index).filter((other) => other === name).length}`}>
              <Name text={name} />
            </li>
          ))}
        </ul>
      )}
      <More words={words} count={board.calledCount - names.length} />
    </section>
  );
}

export function NextPanel({ words, board }: PanelProps): VNode {
  return (
    <section class="panel next" aria-labelledby="next">
      <h2 id="next">{words.next}</h2>
      {board.next.length === 0 ? (
        <Quiet icon="smile" text={words.nobodyNext} />
      ) : (
        <ol>
          {board.next.map((guest) => (
            <li key={guest.position}>
              <span class="rank">{guest.position}</span> <Name text={wordGuest(words, guest)} />
            </li>
          ))}
        </ol>
      )}
      <More words={words} count={board.waitingCount - board.next.length} />
    </section>
  );
}

export function JoinPanel({ words, board, codeSvg }: PanelProps & { codeSvg: string }): VNode {
  const { name, tz, wait, waitingCount, closed } = board;
  const time = closed?.opensAt && formatInZone(closed.opensAt, tz, 'dayAndTime', words.language);
  return (
    <section class="panel join">
      <dl>
        <div>
          <dt>{words.waiting}</dt>
          <dd>{waitingCount.toLocaleString(words.language)}</dd>
        </div>
        {wait && (
          <div>
            <dt>{words.estimate}</dt>
            <dd>{wordRange(words.wait, wait)}</dd>
          </div>
        )}
      </dl>
      {closed ? (
        <Quiet
          icon="clock"
          text={words.closed[closed.reason]}
          detail={time && fill(words.opens, { time })}
        />
      ) : (
        <figure>
          <figcaption>{words.scan}</figcaption>
          <JoinCode svg={codeSvg} label={fill(words.code, { name })} />
        </figure>
      )}
    </section>
  );
}
