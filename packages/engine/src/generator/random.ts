import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

export type Random = RandomGenerator;

export const MAX_SEED = 2 ** 32 - 1;

/** Uses the Mersenne Twister because xoroshiro gives related draws for consecutive seeds. */
export function createRandom(seed: number): Random {
  if (!Number.isInteger(seed) || seed < 0 || seed > MAX_SEED) {
    throw new RangeError(`seed must be an integer from 0 to ${MAX_SEED}, received ${seed}`);
  }
  return mersenne(seed);
}

/** Draws from `min` to `max`, both inclusive. */
export function drawInteger(random: Random, min: number, max: number): number {
  if (min > max) {
    throw new RangeError(`cannot draw from the empty range ${min}..${max}`);
  }
  return uniformInt(random, min, max);
}

export function drawSeed(random: Random): number {
  return drawInteger(random, 0, MAX_SEED);
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[drawInteger(random, 0, items.length - 1)] as Item;
}

export function shuffleItems<Item>(random: Random, items: readonly Item[]): Item[] {
  const shuffled: Item[] = [];
  items.forEach(item => shuffled.splice(drawInteger(random, 0, shuffled.length), 0, item));
  return shuffled;
}

/** Returns a function that draws every one of `items` before it repeats any. */
export function createSampler<Item>(random: Random, items: readonly Item[]): () => Item {
  let remaining: readonly Item[] = [];
  return () => {
    const pool = remaining.length > 0 ? remaining : items;
    const item = drawItem(random, pool);
    remaining = pool.filter(other => other !== item);
    return item;
  };
}
