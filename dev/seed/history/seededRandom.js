const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator, so that the same `seed` always gives the same history. */
export function createSeededRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    drawBetween: (min, max) => min + drawFraction() * (max - min),
    drawBoolean: (probability) => drawFraction() < probability,
    /** Early items are drawn more often, which gives a Pareto chart its shape. */
    drawItem: (items) => items[Math.floor(drawFraction() ** 2 * items.length)],
  };
}
