import { AggregateField } from 'firebase-admin/firestore';
import DataLoader from 'dataloader';
import type { DocumentData, DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import { AppError } from '@/domain/common/errors';
import type { QuerySpec } from '@/domain/common/query';
import { parseDocument } from '@/domain/contract';
import type { Clock } from '../common/Clock';
import type { CollectionName, ServerCollections, ServerQuery } from './collections';
import { DamagedDocumentError, recordFault } from './faults';

export interface SnapshotSource {
  firestore: Firestore;
  clock: Clock;
  loader: DataLoader<string, DocumentSnapshot>;
}

/** Combines the document reads of one event-loop tick, from all requests, into one RPC. */
export function createSnapshotSource(firestore: Firestore, clock: Clock): SnapshotSource {
  const loader: SnapshotSource['loader'] = new DataLoader((paths: readonly string[]) => {
    // The cache only deduplicates paths within a batch. Keeping it would return stale documents.
    loader.clearAll();
    return firestore.getAll(...paths.map((path) => firestore.doc(path)));
  });
  return { firestore, clock, loader };
}

/** Typed reads of Firestore documents, in the current format. A query omits damaged documents. */
export class Reader {
  constructor(protected readonly source: SnapshotSource) {}

  async find<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<ServerCollections[Name] | null> {
    const snapshot = await this.source.loader.load(`${collection}/${id}`);
    const data = this.readSnapshot(snapshot);
    if (!data) return null;
    const document = await this.parseData(snapshot, data);
    if (!document) throw new DamagedDocumentError(snapshot.ref.path, data);
    return document as ServerCollections[Name];
  }

  /** Throws `not_found` if the document does not exist. */
  async get<Name extends CollectionName>(collection: Name, id: string): Promise<ServerCollections[Name]> {
    const document = await this.find(collection, id);
    if (!document) throw new AppError('not_found', { field: collection });
    return document;
  }

  async list<Name extends CollectionName>(spec: ServerQuery<Name>): Promise<ServerCollections[Name][]> {
    const { docs } = await this.buildQuery(spec).get();
    return this.parseMatches<Name>(docs);
  }

  /** Returns every match of `spec` in one request, ignoring `spec.limit`. */
  listAll<Name extends CollectionName>(spec: ServerQuery<Name>): Promise<ServerCollections[Name][]> {
    return this.list<Name>({ ...spec, limit: undefined });
  }

  /** Iterates over every match of `spec` in pages of `spec.limit` documents. */
  async *listPages<Name extends CollectionName>(
    spec: ServerQuery<Name>,
  ): AsyncGenerator<ServerCollections[Name][]> {
    let query = this.buildQuery(spec);
    for (;;) {
      const { docs } = await query.get();
      if (docs.length > 0) yield await this.parseMatches<Name>(docs);
      if (docs.length !== spec.limit) return;
      query = this.buildQuery(spec).startAfter(docs.at(-1));
    }
  }

  async listIds<Name extends CollectionName>(spec: ServerQuery<Name>): Promise<string[]> {
    const { docs } = await this.buildQuery(spec).select().get();
    return docs.map(({ id }) => id);
  }

  async count<Name extends CollectionName>(spec: ServerQuery<Name>): Promise<number> {
    const snapshot = await this.buildQuery({ ...spec, limit: undefined })
      .count()
      .get();
    return snapshot.data().count;
  }

  async sum<Name extends CollectionName>(spec: ServerQuery<Name>): Promise<number> {
    const snapshot = await this.buildQuery(spec)
      .aggregate({ total: AggregateField.sum(String(spec.sumField)) })
      .get();
    return snapshot.data().total;
  }

  reportFault(path: string, error: unknown): Promise<void> {
    return recordFault(this.source.firestore, path, error, this.source.clock.getTime());
  }

  protected readSnapshot(snapshot: DocumentSnapshot): DocumentData | undefined {
    return snapshot.data();
  }

  private async parseData({ ref }: DocumentSnapshot, data: DocumentData): Promise<unknown> {
    const document = parseDocument(ref.parent.id, data);
    if (!document) await this.reportFault(ref.path, new DamagedDocumentError(ref.path, data));
    return document;
  }

  private async parseMatches<Name extends CollectionName>(snapshots: DocumentSnapshot[]) {
    const documents = await Promise.all(
      snapshots.map((snapshot) => this.parseData(snapshot, this.readSnapshot(snapshot) ?? {})),
    );
    return documents.filter(Boolean) as ServerCollections[Name][];
  }

  private buildQuery({ collection, filters = [], orderBy, limit }: QuerySpec): Query {
    let query: Query = this.source.firestore.collection(collection);
    for (const [field, operator, value] of filters) query = query.where(field, operator, value);
    if (orderBy) query = query.orderBy(...orderBy);
    return limit ? query.limit(limit) : query;
  }
}
