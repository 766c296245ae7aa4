const RANGE_OPERATORS = ['<', '<=', '>', '>='];

/** Returns the composite index that `spec` needs. Firestore serves equality-only and one-field queries itself. */
export function findRequiredIndex({ collection, filters = [], orderBy, sumField }) {
  const sortField = orderBy?.[0] ?? filters.find(([, operator]) => RANGE_OPERATORS.includes(operator))?.[0];
  const prefixFilters = filters.filter(([field]) => field !== sortField);
  if (!sortField || (prefixFilters.length === 0 && !sumField)) return null;
  return {
    collectionGroup: collection,
    queryScope: 'COLLECTION',
    fields: [
      ...prefixFilters.map(([fieldPath, operator]) =>
        operator.startsWith('array')
          ? { fieldPath, arrayConfig: 'CONTAINS' }
          : { fieldPath, order: 'ASCENDING' },
      ),
      { fieldPath: sortField, order: orderBy?.[1] === 'desc' ? 'DESCENDING' : 'ASCENDING' },
      ...(sumField ? [{ fieldPath: sumField, order: 'ASCENDING' }] : []),
    ],
  };
}

/** An index depends on a query's fields, not its values, so any argument will do. */
export function listQuerySpecs() {
  const modules = import.meta.glob('/{src/domain,functions/src}/*/queries.ts', { eager: true });
  return Object.values(modules)
    .flatMap(Object.entries)
    .filter(([name]) => name.startsWith('select'))
    .map(([name, createSpec]) => [name, createSpec('a', 'b', 'c')]);
}
