/** Numbers from 0 up to 1 that are the same for the same seed (the Park–Miller generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  // Spread out first, or small seeds would all begin with nearly the same numbers.
  let state = ((seed * 2_654_435_761) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}
