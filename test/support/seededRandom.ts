const MODULUS = 2 ** 31 - 1;

/** Returns a generator of numbers in [0, 1) that depends only on `seed` (Park-Miller). */
export function createSeededRandom(seed: number): () => number {
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % MODULUS || 1;
  return () => {
    state = (state * 48_271) % MODULUS;
    return state / MODULUS;
  };
}
