import type { QuerySpec } from '@/domain/common/query';

export const BATCH_SIZE = 100;

export function selectDue<Name extends string, Field extends string>(
  collection: Name,
  field: Field,
  now: number,
) {
  const spec: QuerySpec<Name, Field> = {
    collection,
    filters: [[field, '<=', now]],
    orderBy: [field, 'asc'],
    limit: BATCH_SIZE,
  };
  return spec;
}
