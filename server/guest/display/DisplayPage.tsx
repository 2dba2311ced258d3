import { formatInZone } from '@turnlark/rules/time';
import type { VNode } from 'preact';
import { fill } from '../page/words';
import { CalledPanel, JoinPanel, NextPanel } from './panels';
import type { DisplayState } from './protocol';
import { Standby } from './Standby';
import type { DisplayWords } from './words';

export interface DisplayPageProps {
  words: DisplayWords;
  /** Null for a screen that was opened during an outage. */
  state: DisplayState | null;
  isStale: boolean;
}

export function displayTitle({ words, state }: DisplayPageProps): string {
  return state ? fill(words.title, { name: state.board.name }) : words.starting.title;
}

export function DisplayPage({ words, state, isStale }: DisplayPageProps): VNode {
  if (!state) return <Standby icon="clock" {...words.starting} />;
  const { board, codeSvg, now } = state;
  return (
    <main class="board">
      <header>
        <h1>{board.name}</h1>
        <p role="status">{isStale && <span class="stale warning">{words.reconnecting}</span>}</p>
        <time>{formatInZone(now, board.tz, 'time', words.language)}</time>
      </header>
      <CalledPanel words={words} board={board} />
      <NextPanel words={words} board={board} />
      <JoinPanel words={words} board={board} codeSvg={codeSvg} />
    </main>
  );
}
