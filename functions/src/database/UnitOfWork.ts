import type { DocumentData, DocumentSnapshot, Timestamp, WithFieldValue } from 'firebase-admin/firestore';
import type { CapacityChange } from '@/domain/booking/capacity';
import type { CollectionName, ServerCollections } from './collections';
import { Reader, type SnapshotSource } from './Reader';
import type { PendingWrite } from './writes';

/**
 * Collects the writes of one atomic commit. A write to a document that was read through this unit
 * commits only if that document is unchanged. Documents that are only read are not checked.
 */
export class UnitOfWork extends Reader {
  readonly capacityChanges: CapacityChange[] = [];
  private readonly writesByPath = new Map<string, PendingWrite>();
  private readonly versionsByPath = new Map<string, Timestamp | null>();

  constructor(
    source: SnapshotSource,
    readonly now: number,
  ) {
    super(source);
  }

  get writes(): PendingWrite[] {
    return [...this.writesByPath.values()];
  }

  createId(): string {
    return this.source.firestore.collection('ids').doc().id;
  }

  set<Name extends CollectionName>(collection: Name, id: string, data: ServerCollections[Name]): void {
    this.addWrite(collection, id, 'set', data);
  }

  merge<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<WithFieldValue<ServerCollections[Name]>>,
  ): void {
    this.addWrite(collection, id, 'merge', fields);
  }

  /** Merges `fields` even if the document has changed since it was read. */
  mergeUnconditionally<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<ServerCollections[Name]>,
  ): void {
    this.versionsByPath.delete(`${collection}/${id}`);
    this.addWrite(collection, id, 'merge', fields);
  }

  delete(collection: CollectionName, id: string): void {
    this.addWrite(collection, id, 'delete', {});
  }

  protected override readSnapshot(snapshot: DocumentSnapshot): DocumentData | undefined {
    // The first read is kept: a later one may be newer than the data that the caller already used.
    if (!this.versionsByPath.has(snapshot.ref.path)) {
      this.versionsByPath.set(snapshot.ref.path, snapshot.updateTime ?? null);
    }
    return super.readSnapshot(snapshot);
  }

  /** A later write to the same document replaces the earlier one. */
  private addWrite(
    collection: CollectionName,
    id: string,
    kind: PendingWrite['kind'],
    data: DocumentData,
  ): void {
    const reference = this.source.firestore.collection(collection).doc(id);
    const readVersion = this.versionsByPath.get(reference.path);
    this.writesByPath.set(reference.path, { reference, kind, data, readVersion });
  }
}
