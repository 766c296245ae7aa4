import { expect, test } from 'vitest';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findRequiredIndex, listQuerySpecs } from '../support/requiredIndexes';

const REQUIRED_INDEXES = listQuerySpecs()
  .map(([name, spec]) => [name, findRequiredIndex(spec)])
  .filter(([, index]) => index);

test.each(REQUIRED_INDEXES)('%s has its composite index', (_name, index) => {
  expect(indexes).toContainEqual(index);
});

test('every declared index is used by a query', () => {
  expect(REQUIRED_INDEXES.map(([, index]) => index)).toEqual(expect.arrayContaining(indexes));
});

test('no query filters on a field that is exempt from indexing', () => {
  const filteredFields = listQuerySpecs().flatMap(([, { collection, filters = [] }]) =>
    filters.map(([field]) => `${collection}.${field}`),
  );
  expect(
    fieldOverrides.filter(({ collectionGroup, fieldPath }) =>
      filteredFields.includes(`${collectionGroup}.${fieldPath}`),
    ),
  ).toEqual([]);
});
