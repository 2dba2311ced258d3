export type ServerHealth = 'ok' | 'unwell' | 'notTurnlark' | 'unreachable';

/** Lets an installed app move between servers. `Bound` is all that is tied to one of them. */
export interface ServerChoice<Bound> {
  /** Absent until one is chosen, in a build that names none. */
  url: string | undefined;
  check(url: string): Promise<ServerHealth>;
  /** Remembers the server for later starts. */
  choose(url: string): Promise<Bound>;
  /** Android can mount the app anew without running its entry point again. */
  lastChosen(): Bound;
}
