/** Returns the next pseudo-random number in [min, max). */
export type GetRandom = (min: number, max: number) => number;

/** A deterministic generator: FNV-1a over `seed`, then a Weyl sequence with integer hashing. */
export function createRandom(seed: string): GetRandom {
  let state = 0x811c9dc5;
  for (let index = 0; index < seed.length; index += 1) {
    state = Math.imul(state ^ seed.charCodeAt(index), 0x01000193);
  }
  return (min, max) => {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return min + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (max - min);
  };
}
