function startsWith(items, prefix) {
  for (let index = 0; index < prefix.length; index++) {
    if (items[index] !== prefix[index]) return false;
  }
  return true;
}

/**
 * Returns `fold(initial, items, pairing)`, which equals `applyItems(initial, items, pairing)`. When
 * `items` only extends the list of that pairing's last call, just the new items are applied to the
 * last result. That keeps Submit as fast with a long outbox as with an empty one.
 */
export function createIncrementalFold(applyItems) {
  const lastCalls = new WeakMap();

  return function fold(initial, items, pairing) {
    const lastCall = lastCalls.get(pairing);
    const isExtension = lastCall?.initial === initial && startsWith(items, lastCall.items);
    if (isExtension && items.length === lastCall.items.length) return lastCall.result;

    const result = isExtension
      ? applyItems(lastCall.result, items.slice(lastCall.items.length), pairing)
      : applyItems(initial, items, pairing);
    lastCalls.set(pairing, { initial, items, result });
    return result;
  };
}
