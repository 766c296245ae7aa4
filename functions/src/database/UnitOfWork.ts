import type { DocumentData, DocumentSnapshot, Timestamp, WithFieldValue } from 'firebase-admin/firestore';
import type { CollectionName, ServerCollections } from './collections';
import { Reader, type SnapshotSource } from './Reader';
import type { PendingWrite } from './writes';

/**
 * Collects the writes of one atomic commit. The commit fails if a document that was read through this
 * unit, and then written or guarded, has changed since. Other reads are checked only after a refusal, so
 * read a contended document that needs no guard through `Database` instead.
 */
export class UnitOfWork extends Reader {
  readonly sharedChanges: SharedChange[] = [];
  private readonly writesByPath = new Map<string, PendingWrite>();
  private readonly versionsByPath = new Map<string, Timestamp | null>();

  constructor(
    source: SnapshotSource,
    readonly now = source.clock.getTime(),
  ) {
    super(source);
  }

  get writes(): PendingWrite[] {
    return [...this.writesByPath.values()];
  }

  createId(): string {
    return this.source.firestore.collection('ids').doc().id;
  }

  /** Makes the commit depend on a document that was read, whether it existed or not. It costs one write. */
  guard(collection: CollectionName, id: string): void {
    const path = `${collection}/${id}`;
    if (!this.versionsByPath.has(path)) throw new Error(`Cannot guard ${path}: this unit has not read it`);
    if (!this.writesByPath.has(path)) this.addWrite(path, 'guard', {});
  }

  async findGuarded<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<ServerCollections[Name] | null> {
    const document = await this.find(collection, id);
    this.guard(collection, id);
    return document;
  }

  set<Name extends CollectionName>(collection: Name, id: string, data: ServerCollections[Name]): void {
    this.addWrite(`${collection}/${id}`, 'set', data);
  }

  /** Replaces top-level `fields`, in addition to any earlier write to the document in this unit. */
  merge<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<WithFieldValue<ServerCollections[Name]>>,
  ): void {
    const path = `${collection}/${id}`;
    const earlierWrite = this.writesByPath.get(path);
    const isReplacement = earlierWrite?.kind === 'set' || earlierWrite?.kind === 'delete';
    this.addWrite(path, isReplacement ? 'set' : 'merge', { ...earlierWrite?.data, ...fields });
  }

  /** Merges `fields` even if the document has changed since it was read. */
  mergeUnconditionally<Name extends CollectionName>(
    collection: Name,
    id: string,
    fields: Partial<WithFieldValue<ServerCollections[Name]>>,
  ): void {
    this.versionsByPath.delete(`${collection}/${id}`);
    this.merge(collection, id, fields);
  }

  delete(collection: CollectionName, id: string): void {
    this.addWrite(`${collection}/${id}`, 'delete', {});
  }

  /** Applies `apply` to the latest value of `state` at commit. If it throws, the commit is refused. */
  changeSharedState<Value>(state: SharedState<Value>, apply: (value: Value) => Value): void {
    this.sharedChanges.push({ state, apply } as SharedChange);
  }

  /** True if a written or guarded document has changed since it was read. */
  hasStaleWrite(): Promise<boolean> {
    const checkedWrites = this.writes.filter((write) => write.readVersion !== undefined);
    return this.hasAnyChanged(checkedWrites.map(({ reference }) => reference.path));
  }

  /** True if any document has changed since this unit read it. */
  hasStaleRead(): Promise<boolean> {
    return this.hasAnyChanged([...this.versionsByPath.keys()]);
  }

  protected override readSnapshot(snapshot: DocumentSnapshot): DocumentData | undefined {
    // The first read is kept: a later one may be newer than the data that the caller already used.
    if (!this.versionsByPath.has(snapshot.ref.path)) {
      this.versionsByPath.set(snapshot.ref.path, snapshot.updateTime ?? null);
    }
    return super.readSnapshot(snapshot);
  }

  private async hasAnyChanged(paths: readonly string[]): Promise<boolean> {
    const snapshots = await Promise.all(paths.map((path) => this.source.loader.load(path)));
    return snapshots.some(
      ({ ref, updateTime }) => updateTime?.valueOf() !== this.versionsByPath.get(ref.path)?.valueOf(),
    );
  }

  private addWrite(path: string, kind: PendingWrite['kind'], data: DocumentData): void {
    const reference = this.source.firestore.doc(path);
    this.writesByPath.set(path, { reference, kind, data, readVersion: this.versionsByPath.get(path) });
  }
}

/** Documents that many requests change at once. `GroupCommitter` reads and writes them. */
export interface SharedState<Value> {
  /** Equal for every `SharedState` of the same documents. It is also the document ID of their lease. */
  key: string;
  read(unit: UnitOfWork): Promise<Value>;
  write(unit: UnitOfWork, previous: Value, next: Value): void;
}

interface SharedChange<Value = unknown> {
  state: SharedState<Value>;
  apply(value: Value): Value;
}
