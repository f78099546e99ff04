import { splitIntoChunks } from '@shiftmark/domain';
import { createRowWriter, parseRow, readRows } from '../outbox/storageRows.js';

const ROW_PREFIX = 'kiosk-cache/';

// Android reads at most about 2 MB in one row, and a changed record rewrites its whole row.
const RECORDS_PER_ROW = 50;

function isSameChunk(first, second) {
  return (
    first.scope === second.scope &&
    first.chunk_count === second.chunk_count &&
    first.records.length === second.records.length &&
    first.records.every((record, index) => record === second.records[index])
  );
}

function toRows({ scope, sources = {} }) {
  const rows = new Map();
  for (const [source, records] of Object.entries(sources)) {
    const chunks = records.length > 0 ? splitIntoChunks(records, RECORDS_PER_ROW) : [[]];
    chunks.forEach((chunk, index) => {
      const row = { scope, source, chunk_count: chunks.length, records: chunk };
      rows.set(`${ROW_PREFIX}${source}/${index}`, row);
    });
  }
  return rows;
}

/** Joins the chunks of each source. A source with a missing or damaged chunk is left out. */
function toCache(rows) {
  const firstChunks = [...rows].filter(([key, row]) => key.endsWith('/0') && row?.source);
  const scope = firstChunks[0]?.[1].scope ?? null;
  const sources = {};
  for (const [, { source, chunk_count: chunkCount }] of firstChunks) {
    const chunks = Array.from({ length: chunkCount }, (_, index) =>
      rows.get(`${ROW_PREFIX}${source}/${index}`),
    );
    if (chunks.every((chunk) => chunk?.scope === scope && Array.isArray(chunk.records))) {
      sources[source] = chunks.flatMap((chunk) => chunk.records);
    }
  }
  return { scope, sources };
}

/** A redux-persist storage engine for `{ scope, sources }`, with each source split over several rows. */
export function createCacheStorage(storage) {
  const writer = createRowWriter(storage, isSameChunk);

  async function getItem() {
    const { rows } = await readRows(storage, ROW_PREFIX);
    const cache = toCache(new Map(rows.map(([key, text]) => [key, parseRow(text)])));
    writer.setStoredRows(toRows(cache));
    return cache;
  }

  const setItem = (key, cache) => writer.writeRows(toRows(cache));
  return { getItem, setItem, scheduleRewrite: writer.scheduleRewrite };
}
