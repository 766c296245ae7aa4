import type { QuerySpec as BaseQuerySpec } from '@/lib/querySpec';

export type QuerySpec<Name extends string = string, Field extends string = string> = BaseQuerySpec<
  Name,
  Field
>;

export const PAGE_SIZE = 20;

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_VALUES = 30;
