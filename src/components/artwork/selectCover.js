const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1_000_003;

function hashSeed(seed) {
  let hash = 0;
  for (const character of seed) {
    hash = (hash * HASH_MULTIPLIER + character.codePointAt(0)) % HASH_MODULUS;
  }
  return hash;
}

/** Returns the same element of `covers` for the same `seed`, and the first without a `seed`. */
export function selectCover(covers, seed) {
  const coverIndex = seed ? hashSeed(seed) % covers.length : 0;
  return covers[coverIndex];
}
