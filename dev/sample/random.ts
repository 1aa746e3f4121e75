const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator: the same seed gives the same numbers everywhere. */
export function createRandom(seed: number) {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;

  function between(low: number, high: number) {
    state = (state * MULTIPLIER) % MODULUS;
    return low + ((high - low) * state) / MODULUS;
  }

  /** Both ends are included. */
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));

  return {
    between,
    whole,
    chance: (probability: number) => between(0, 1) < probability,
    pick: <Item>(items: Item[]) => items[whole(0, items.length - 1)],
  };
}

export type Random = ReturnType<typeof createRandom>;
