import { compareRank, type RankKey } from '@turnlark/rules/line/order';

/** Rank keys, kept in order. */
export class RankedKeys {
  private readonly sorted: RankKey[];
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

  /** Adds or moves an entry's key, or removes it for null. */
  set(id: string, key: RankKey | null): void {
    const old = this.byId.get(id);
    if (old && key && compareRank(old, key) === 0) return;
    if (old) this.sorted.splice(this.countAhead(old), 1);
    this.byId.delete(id);
    if (!key) return;
    this.sorted.splice(this.countAhead(key), 0, key);
    this.byId.set(id, key);
  }
}
