import pLimit from 'p-limit';

const READ_ATTEMPT_COUNT = 3;
const REWRITE_DELAY_MS = 5000;

/** Calls `read` again after a failure, and rejects with the error of the last attempt. */
export async function retryRead(read, attemptCount = READ_ATTEMPT_COUNT) {
  try {
    return await read();
  } catch (error) {
    if (attemptCount === 1) throw error;
    return retryRead(read, attemptCount - 1);
  }
}

/**
 * Reads every row whose key starts with `prefix`. Returns `rows` as `[key, text]` pairs, and
 * `unreadableKeys` for rows that fail on their own. Rejects when nothing can be read.
 */
export async function readRows(storage, prefix) {
  const keys = (await retryRead(() => storage.getAllKeys())).filter((key) =>
    key.startsWith(prefix),
  );
  if (keys.length === 0) return { rows: [], unreadableKeys: [] };
  try {
    return { rows: await retryRead(() => storage.multiGet(keys)), unreadableKeys: [] };
  } catch (error) {
    const result = await readRowsSeparately(storage, keys);
    if (result.rows.length === 0) throw error;
    return result;
  }
}

async function readRowsSeparately(storage, keys) {
  const rows = [];
  const unreadableKeys = [];
  for (const key of keys) {
    try {
      rows.push([key, await retryRead(() => storage.getItem(key))]);
    } catch {
      unreadableKeys.push(key);
    }
  }
  return { rows, unreadableKeys };
}

/** Returns the parsed `text`, or null when it is not JSON. */
export function parseRow(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Keeps storage in step with a Map from row key to value, and writes only the rows that changed.
 * It removes only rows that it was told about or has written, so an unread row is never lost.
 */
export function createRowWriter(storage, isEqual = Object.is) {
  const enqueueWrite = pLimit(1);
  let storedRows = new Map();
  let latestRows = null;
  let rewriteTimer;

  async function writeLatestRows() {
    const rows = latestRows;
    if (!rows || rows === storedRows) return;
    const changedRows = [];
    rows.forEach((value, key) => {
      const isStored = storedRows.has(key) && isEqual(storedRows.get(key), value);
      if (!isStored) changedRows.push([key, JSON.stringify(value)]);
    });
    const removedKeys = [...storedRows.keys()].filter((key) => !rows.has(key));
    if (changedRows.length > 0) await storage.multiSet(changedRows);
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    storedRows = rows;
  }

  /** Writes run one at a time. After a failed one, the next writes its changes too. */
  function writeRows(rows = latestRows) {
    latestRows = rows;
    return enqueueWrite(writeLatestRows);
  }

  function setStoredRows(rows) {
    storedRows = rows;
  }

  function scheduleRewrite() {
    clearTimeout(rewriteTimer);
    rewriteTimer = setTimeout(() => writeRows().catch(scheduleRewrite), REWRITE_DELAY_MS);
  }

  return { writeRows, setStoredRows, scheduleRewrite };
}
