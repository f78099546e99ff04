/** Returns an object that maps each record's `id` to the record. */
export function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Returns a Map from `getKey(item)` to the items with that key, in their original order. */
export function groupByKey(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Orders strings by code unit, which is the same on every runtime. */
export function compareText(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
