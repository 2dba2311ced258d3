import { compareRank, type RankKey } from '@turnlark/rules/line/order';

/** Past this many changes, sorting once is cheaper than shifting the line for each. */
const SHIFT_EACH_UP_TO = 250;

/** Rank keys, kept in order. */
export class RankedKeys {
  private sorted: RankKey[];
  private readonly byId: Map<string, RankKey>;

  constructor(keys: RankKey[]) {
    this.sorted = keys.toSorted(compareRank);
    this.byId = new Map(keys.map((key) => [key.id, key]));
  }

  /** `key` need not be one of them. */
  countAhead(key: RankKey): number {
    let [low, high] = [0, this.sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareRank(this.sorted[middle] ?? key, key) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Adds or moves each entry's key, or removes it for null. */
  update(changes: { id: string; key: RankKey | null }[]): void {
    const shiftEach = changes.length <= SHIFT_EACH_UP_TO;
    for (const { id, key } of changes) {
      if (shiftEach) this.shift(this.byId.get(id), key);
      if (key) this.byId.set(id, key);
      else this.byId.delete(id);
    }
    if (!shiftEach) this.sorted = [...this.byId.values()].sort(compareRank);
  }

  private shift(old: RankKey | undefined, key: RankKey | null): void {
    if (old && key && compareRank(old, key) === 0) return;
    if (old) this.sorted.splice(this.countAhead(old), 1);
    if (key) this.sorted.splice(this.countAhead(key), 0, key);
  }
}
