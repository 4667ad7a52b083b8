import { hash } from 'node:crypto';

/** Chance that the same seed repeats. */
export function createDice(seed) {
  let rolls = 0;
  const roll = () => hash('sha256', `${seed}/${rolls++}`, 'buffer').readUInt32BE() / 2 ** 32;
  return {
    chance: (share) => roll() < share,
    between: (min, max) => min + roll() * (max - min),
    oneOf: (items) => items[Math.floor(roll() * items.length)],
  };
}
