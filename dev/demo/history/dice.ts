import { createHash } from 'node:crypto';

export interface Dice {
  between(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
}

/** The same seed gives the same rolls, so a day can be loaded a little at a time. */
export function diceFor(seed: string): Dice {
  let rolls = 0;
  const roll = (): number =>
    createHash('sha256').update(`${seed}:${rolls++}`).digest().readUInt32BE() / 2 ** 32;
  return {
    between: (low, high) => low + roll() * (high - low),
    chance: (probability) => roll() < probability,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(roll() * items.length)] as Item,
  };
}
