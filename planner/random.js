import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Like Math.random, but the same sequence for the same seed. */
export function seededRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator);
}

export const pickOne = (items, random) => items[Math.floor(random() * items.length)];
