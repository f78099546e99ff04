// The emulator needs no index, so this module applies Firestore's index requirements to a query.
// A query is `{ collection, where: [[field, operator]], orderBy: [[field, direction]], sums }`.
import { readFileSync } from 'node:fs';

const EQUALITY_OPERATORS = ['==', 'in'];

export const INDEX_CONFIG = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const toIndexOrder = (direction) => (direction === 'desc' ? 'DESCENDING' : 'ASCENDING');

/** Returns the equality fields, and the `{ fieldPath, order }` that must follow them in an index. */
function getRequiredFields({ where = [], orderBy = [], sums = [] }) {
  const filters = where.filter(([field]) => field !== '__name__');
  const getFields = (conditions) => [...new Set(conditions.map(([field]) => field))];
  const isEquality = ([, operator]) => EQUALITY_OPERATORS.includes(operator);

  const orderings = orderBy.filter(([field]) => field !== '__name__');
  // Firestore orders by any other range field after the explicit ones, in the last direction.
  const implicitOrderings = getFields(filters.filter((filter) => !isEquality(filter)))
    .filter((field) => !getFields(orderings).includes(field))
    .sort()
    .map((field) => [field, orderings.at(-1)?.[1]]);
  const summedFields = [...sums].sort().map((field) => [field]);

  return {
    equalityFields: getFields(filters.filter(isEquality)).sort(),
    orderedFields: [...orderings, ...implicitOrderings, ...summedFields].map(
      ([fieldPath, direction]) => ({
        fieldPath,
        order: toIndexOrder(direction),
      }),
    ),
  };
}

function hasSingleFieldIndex(collection, { fieldPath, order }) {
  const findOverride = (path) =>
    INDEX_CONFIG.fieldOverrides.find(
      (override) => override.collectionGroup === collection && override.fieldPath === path,
    );
  const override = [fieldPath, fieldPath.split('.')[0], '*'].map(findOverride).find(Boolean);
  return !override || override.indexes.some((index) => index.order === order);
}

/** Returns the composite index that serves `query`, or undefined. */
export function findCompositeIndex(query) {
  const { equalityFields, orderedFields } = getRequiredFields(query);
  const expected = JSON.stringify([equalityFields, orderedFields]);
  return INDEX_CONFIG.indexes.find(({ collectionGroup, fields }) => {
    const prefix = fields.slice(0, equalityFields.length).map(({ fieldPath }) => fieldPath);
    const actual = JSON.stringify([prefix.sort(), fields.slice(equalityFields.length)]);
    return collectionGroup === query.collection && actual === expected;
  });
}

/** Single-field indexes serve any number of equality filters, or one ordered field alone. */
function isServedBySingleFields(query) {
  const { equalityFields, orderedFields } = getRequiredFields(query);
  const fields = [
    ...equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...orderedFields,
  ];
  return (
    (orderedFields.length === 0 || fields.length === 1) &&
    fields.every((field) => hasSingleFieldIndex(query.collection, field))
  );
}

export function isQueryIndexed(query) {
  return isServedBySingleFields(query) || findCompositeIndex(query) !== undefined;
}
