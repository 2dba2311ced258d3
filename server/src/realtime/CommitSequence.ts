import type { Commit } from '../line/types';

/** Puts a location's commits back in order, and tells when one is missing. */
export class CommitSequence {
  /** Everything up to this revision was handed on or skipped. */
  revision = 0;
  /** The highest revision known to exist. */
  latest = 0;
  private readonly byStart = new Map<number, Commit>();

  /** Whether it holds commits that `takeReady` has not handed on. */
  get isWaiting(): boolean {
    return this.byStart.size > 0;
  }

  hearOf(revision: number): void {
    this.latest = Math.max(this.latest, revision);
  }

  add(commit: Commit): void {
    this.hearOf(commit.revision);
    if (commit.revision > this.revision)
      this.byStart.set(commit.revision - commit.events.length, commit);
  }

  /** The commits that follow on without a gap. */
  takeReady(): Commit[] {
    const ready: Commit[] = [];
    for (let next = this.byStart.get(this.revision); next; next = this.byStart.get(this.revision)) {
      this.byStart.delete(this.revision);
      this.revision = next.revision;
      ready.push(next);
    }
    return ready;
  }

  /** Goes on from the earliest commit that is waiting. */
  skipGap(): void {
    if (this.isWaiting) this.skipTo(Math.min(...this.byStart.keys()));
  }

  skipTo(revision: number): void {
    this.revision = revision;
    for (const start of this.byStart.keys()) if (start < revision) this.byStart.delete(start);
  }
}
