/** Returns a number from 0 up to, but excluding, 1. */
export type Random = () => number;

/** A 32-bit linear congruential generator. The same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 2654435761);
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}
