import { createDamagedItem, getItemSequence, isWellFormedItem } from './outboxItems.js';
import { createRowWriter, parseRow, readRows } from './storageRows.js';

export const ITEM_ROW_PREFIX = 'outbox/item/';
export const DAMAGED_ROW_PREFIX = 'outbox/damaged/';

const getRowKey = (item) => ITEM_ROW_PREFIX + item.id;
const getItemId = (rowKey) => rowKey.slice(ITEM_ROW_PREFIX.length);
const toRows = (items) => new Map(items.map((item) => [getRowKey(item), item]));

/**
 * Reads the stored items in sequence order. An unparsable row is copied aside and becomes a
 * damaged item. A row that cannot be read stays as it is, and is listed in `unreadableIds`.
 */
export async function readOutbox(storage) {
  const { rows, unreadableKeys } = await readRows(storage, ITEM_ROW_PREFIX);
  const items = [];
  const damagedRows = [];
  for (const [key, text] of rows) {
    const id = getItemId(key);
    const item = parseRow(text);
    if (isWellFormedItem(item, id)) {
      items.push(item);
    } else {
      items.push(createDamagedItem(id, text ?? ''));
      damagedRows.push([DAMAGED_ROW_PREFIX + id, text ?? '']);
    }
  }
  if (damagedRows.length > 0) await storage.multiSet(damagedRows);
  items.sort((first, second) => getItemSequence(first) - getItemSequence(second));
  return { items, unreadableIds: unreadableKeys.map(getItemId), isLoaded: true };
}

/**
 * Writes new items, before they enter the store. redux-persist's own write comes later and hides
 * its failure, so it cannot tell an operator whether an entry is safe.
 */
export async function writeNewItems(storage, items) {
  try {
    await storage.multiSet(items.map((item) => [getRowKey(item), JSON.stringify(item)]));
  } catch (error) {
    // A write can fail after it has stored a row, and the operator will enter that item again.
    await storage.multiRemove(items.map(getRowKey));
    throw error;
  }
}

/** A redux-persist storage engine that keeps one row for each item. */
export function createOutboxStorage(storage) {
  const writer = createRowWriter(storage);

  async function getItem() {
    const outbox = await readOutbox(storage);
    writer.setStoredRows(toRows(outbox.items));
    return outbox;
  }

  const setItem = (key, { items = [] }) => writer.writeRows(toRows(items));
  return { getItem, setItem, scheduleRewrite: writer.scheduleRewrite };
}
