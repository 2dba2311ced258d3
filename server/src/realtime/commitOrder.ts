import type { Commit } from '../line/types';
import { CommitSequence } from './CommitSequence';

/** How long a commit waits for the one it overtook, which may also be lost. */
const PATIENCE_MS = 250;

export interface CommitOrder {
  add(commit: Commit): void;
  close(): void;
}

/**
 * Hands on a location's commits in order where it can. When several servers write to a line, each
 * hears of its own first, and a device that saw the gap would fetch the whole line again.
 */
export function orderCommits(handOn: (commit: Commit) => void): CommitOrder {
  const commits = new CommitSequence();
  let patience: NodeJS.Timeout | undefined;

  function release(): void {
    const ready = commits.takeReady();
    ready.forEach(handOn);
    if (ready.length > 0) stopWaiting();
    if (commits.isWaiting) patience ??= setTimeout(giveUp, PATIENCE_MS);
  }

  function giveUp(): void {
    while (commits.isWaiting) {
      commits.skipGap();
      release();
    }
  }

  function stopWaiting(): void {
    clearTimeout(patience);
    patience = undefined;
  }

  return {
    add: (commit) => {
      // A device ignores what it has seen, and may still be missing this one.
      if (commit.revision <= commits.revision) return handOn(commit);
      commits.add(commit);
      if (commits.revision === 0) commits.skipGap();
      release();
    },
    close: stopWaiting,
  };
}
