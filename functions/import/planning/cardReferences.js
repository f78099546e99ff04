import { groupByKey, normalizeKeyText } from '@shiftmark/domain';
import { fetchRecords } from '../../lib/firestoreReads.js';
import { createImportMessage } from '../parsing/importErrors.js';

/** The import fields that name another record, and the record's fields that they can match. */
const REFERENCES = [
  { field: 'machine', cardField: 'machine_id', collectionName: 'machines', keys: ['code', 'name'] },
  { field: 'shift', cardField: 'shift_id', collectionName: 'shifts', keys: ['name'] },
  {
    field: 'operator',
    cardField: 'assigned_operator_id',
    collectionName: 'operators',
    keys: ['badge_no', 'full_name'],
  },
];

async function fetchLookup(plantRef, { collectionName, keys }) {
  const allRecords = await fetchRecords(plantRef.collection(collectionName));
  const records = allRecords.filter((record) => !record.archived);
  const indexes = keys.map((key) => groupByKey(records, (record) => normalizeKeyText(record[key])));
  return (text) => indexes.map((index) => index.get(normalizeKeyText(text))).find(Boolean) ?? [];
}

/**
 * Returns a function that gives, for a row's values, the `ids` of the machine, shift and operator
 * that it names, and `problems` for each name that matches no record or several.
 */
export async function createReferenceResolver(plantRef, rows) {
  const usedReferences = REFERENCES.filter(({ field }) => rows.some(({ values }) => values[field]));
  const lookups = await Promise.all(
    usedReferences.map((reference) => fetchLookup(plantRef, reference)),
  );

  return (values) => {
    const ids = {};
    const problems = [];
    usedReferences.forEach(({ field, cardField }, index) => {
      if (!values[field]) return;
      const matches = lookups[index](values[field]);
      if (matches.length === 1) {
        ids[cardField] = matches[0].id;
      } else {
        const path = matches.length === 0 ? `problems.unknown.${field}` : 'problems.severalMatches';
        problems.push({ field, value: values[field], ...createImportMessage(path) });
      }
    });
    return { ids, problems };
  };
}

/** Returns the import field that fills the job card's stored `cardField`. */
export function toImportField(cardField) {
  return REFERENCES.find((reference) => reference.cardField === cardField)?.field ?? cardField;
}
