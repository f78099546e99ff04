import { Query, Transaction } from 'firebase-admin/firestore';

// How each chaining method of the Admin SDK extends a query in the format of indexCoverage.js.
const QUERY_EXTENSIONS = {
  where: (query, field, operator) => ({ where: [...query.where, [field, operator]] }),
  orderBy: (query, field, direction) => ({ orderBy: [...query.orderBy, [field, direction]] }),
  limit: () => ({}),
  select: () => ({}),
};

/** Returns the files under functions/ that are on the call stack. */
const getCallingFiles = () => new Error().stack.match(/(?<=\/)functions\/[\w/]+\.js/g) ?? [];

/**
 * Runs `work`, and returns the queries that it ran through the Admin SDK. Each also has `files`,
 * the server's source files that built it.
 */
export async function recordServerQueries(work) {
  const descriptions = new WeakMap();
  const executedQueries = [];
  const describe = (query) =>
    descriptions.get(query) ?? { collection: query.id, where: [], orderBy: [], files: [] };

  function observe(prototype, method, onCall) {
    const original = prototype[method];
    return jest.spyOn(prototype, method).mockImplementation(function callAndObserve(...values) {
      const result = original.apply(this, values);
      onCall({ target: this, values, result });
      return result;
    });
  }

  const spies = [
    ...Object.entries(QUERY_EXTENSIONS).map(([method, extend]) =>
      observe(Query.prototype, method, ({ target, values, result }) => {
        const query = describe(target);
        const files = [...query.files, ...getCallingFiles().slice(0, 1)];
        descriptions.set(result, { ...query, ...extend(query, ...values), files });
      }),
    ),
    observe(Query.prototype, 'get', ({ target }) => executedQueries.push(describe(target))),
    observe(Query.prototype, 'aggregate', ({ target, values: [aggregates] }) => {
      // An AggregateField has no public accessor for its field.
      const sums = Object.values(aggregates).map((aggregate) => aggregate._field);
      executedQueries.push({ ...describe(target), sums, files: getCallingFiles().slice(0, 1) });
    }),
    observe(Transaction.prototype, 'get', ({ values: [target] }) => {
      if (target instanceof Query) executedQueries.push(describe(target));
    }),
  ];
  try {
    await work();
    return executedQueries;
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
