/** Replaces the Firestore repository with in-memory collections. Queries apply `==` filters only. */
export const collections: Record<string, Record<string, object>> = {};

function listDocuments({ collection, filters = [] }) {
  const matchesFilters = (document) =>
    filters.every(([field, operator, value]) => operator !== '==' || document[field] === value);
  return Object.values(collections[collection] ?? {}).filter(matchesFilters);
}

export function subscribeToQuery(spec, onData) {
  onData(listDocuments(spec));
  return () => {};
}

export function subscribeToDocument(collection, id, onData) {
  onData(collections[collection]?.[id] ?? null);
  return () => {};
}

export const fetchPage = async (spec) => ({ documents: listDocuments(spec), nextCursor: null });
export const fetchDocument = async (collection, id) => collections[collection]?.[id] ?? null;
export const writeDocument = jest.fn(async () => {});
