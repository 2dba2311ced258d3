import { sha256 } from '@noble/hashes/sha2';

export interface Dice {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same rolls, so a day can be loaded a little at a time. */
export function diceFor(seed: string): Dice {
  let rolls = 0;
  const roll = (): number =>
    new DataView(sha256(`${seed}:${rolls++}`).buffer).getUint32(0) / 2 ** 32;
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (probability) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)] as Item,
  };
}
