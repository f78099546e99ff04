const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Creates a Lehmer generator. The same `seed`, a positive integer, always gives the same draws. */
export function createSeededRandom(seed) {
  let state = seed;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const drawBetween = (min, max) => min + drawFraction() * (max - min);

  return {
    drawBetween,
    /** Both `min` and `max` are included. */
    drawInteger: (min, max) => Math.floor(drawBetween(min, max + 1)),
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawItem: (items) => items[Math.floor(drawFraction() * items.length)],
    /** Early items are drawn more often, which gives a Pareto chart its shape. */
    drawSkewedItem: (items) => items[Math.floor(drawFraction() ** 2 * items.length)],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, order: drawFraction() }))
        .sort((first, second) => first.order - second.order)
        .map(({ item }) => item),
  };
}
