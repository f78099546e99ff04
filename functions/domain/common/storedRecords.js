/** The version of the stored formats that this code writes, kept on the plant document. */
export const FORMAT_VERSION = 1;

/**
 * Converts a document snapshot of any Firestore SDK to `{ id, ...fields }`, with top-level
 * Timestamps as epoch milliseconds. Returns null when the document does not exist.
 */
export function toRecord(snapshot) {
  const fields = snapshot.data();
  if (!fields) return null;
  const record = { id: snapshot.id };
  for (const [name, value] of Object.entries(fields)) {
    record[name] = typeof value?.toMillis === 'function' ? Math.floor(value.toMillis()) : value;
  }
  return record;
}

/** A voided entry or downtime event stays stored, and counts nowhere. */
export function isNotVoided(record) {
  return record.status !== 'voided';
}
