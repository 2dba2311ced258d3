const FEWEST_HOURS = 8;

/** From the first hour with a guest to the last, widened so that one busy hour has neighbours. */
export function shownHours(counts: number[]): number[] {
  const hours = [...counts.keys()];
  const busy = hours.filter((hour) => counts[hour]);
  const first = busy[0] ?? 0;
  const span = (busy.at(-1) ?? first) - first + 1;
  const length = Math.max(span, FEWEST_HOURS);
  const centred = first - Math.floor((length - span) / 2);
  const start = Math.max(0, Math.min(centred, hours.length - length));
  return hours.slice(start, start + length);
}
