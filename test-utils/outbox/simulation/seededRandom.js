import { createHash } from 'node:crypto';

/** A repeatable source of choices: the hash of `seed` and a counter. */
export function createSeededRandom(seed) {
  let drawCount = 0;

  /** Returns an integer from `min` to `max`, both included. */
  function drawInteger(min, max) {
    drawCount += 1;
    const value = createHash('sha256').update(`${seed}/${drawCount}`).digest().readUInt32BE();
    return min + (value % (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: () => drawInteger(0, 1) === 1,
    pickItem: (items) => items[drawInteger(0, Math.max(0, items.length - 1))],
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, order: drawInteger(0, 2 ** 30) }))
        .sort((first, second) => first.order - second.order)
        .map(({ item }) => item),
  };
}
