type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** A query as data, so that a test can compare every query with `firestore.indexes.json`. */
export interface QuerySpec<Name extends string = string, Field extends string = string> {
  collection: Name;
  filters?: [field: Field, operator: FilterOperator, value: unknown][];
  orderBy?: [field: Field, direction: 'asc' | 'desc'];
  limit?: number;
  /** The field that an aggregation adds up. It is part of the query's index. */
  sumField?: Field;
}
