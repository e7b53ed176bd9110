import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The same seed always rolls the same numbers. */
export function createDice(seed: number) {
  // Hashed, so that neighbouring seeds have nothing in common.
  const digest = createHash('sha256').update(String(seed)).digest();
  let state = (digest.readUInt32BE() % (MODULUS - 1)) + 1;

  function random() {
    state = (state * MULTIPLIER) % MODULUS;
    return (state - 1) / (MODULUS - 1);
  }
  const below = (limit: number) => Math.floor(random() * limit);

  return {
    random,
    below,
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}
