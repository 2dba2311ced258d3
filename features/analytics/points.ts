/** One bar or cell of a chart. */
export interface Point {
  /** Unique in its chart, such as "Fri, Jan 8". */
  name: string;
  /** Short enough for an axis. */
  tick: string;
  /** Null where there was nothing to measure. */
  value: number | null;
  /** The value with its unit. */
  words: string;
}

export interface Plot {
  points: Point[];
  chosen: number;
  onChoose: (index: number) => void;
}

export function highest(points: Point[]): number {
  return Math.max(0, ...points.map(({ value }) => value ?? 0));
}

export function indexOfPeak(points: Point[]): number {
  const most = highest(points);
  return points.findIndex(({ value }) => value === most);
}
