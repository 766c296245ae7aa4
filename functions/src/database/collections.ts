import type { QuerySpec } from '@/domain/common/query';
import type { AppCollections } from '@/domain/contract';

/** Each domain adds its server-only collections to this interface, in its `documents.ts`. */
export interface ServerCollections extends AppCollections {
  rateLimits: { id: string; count: number; expiresAt: number };
  /** Documents that are written only to serialize concurrent operations. */
  locks: { acquiredAt: number };
}

export type CollectionName = keyof ServerCollections;
export type ServerQuery<Name extends CollectionName> = QuerySpec<
  Name,
  keyof ServerCollections[Name] & string
>;
