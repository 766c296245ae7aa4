import {
  type DocumentData,
  type DocumentReference,
  FieldValue,
  type Firestore,
  GrpcStatus,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

export interface PendingWrite {
  reference: DocumentReference;
  /** A `guard` changes nothing. It only adds its precondition to the commit. */
  kind: 'set' | 'merge' | 'delete' | 'guard';
  data: DocumentData;
  /** The update time that was read: null if the document was missing, undefined if it was not read. */
  readVersion: Timestamp | null | undefined;
}

/** A document changed between its read and the commit. */
export class WriteConflictError extends Error {
  override readonly name = 'WriteConflictError';
}

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** The Admin SDK has no precondition without a write, so this adds a write that has no effect. */
function addGuard(
  batch: WriteBatch,
  reference: DocumentReference,
  readVersion: PendingWrite['readVersion'],
): void {
  if (readVersion)
    batch.update(reference, { unusedField: FieldValue.delete() }, { lastUpdateTime: readVersion });
  else batch.delete(reference, { exists: false });
}

function addWrite(batch: WriteBatch, { reference, kind, data, readVersion }: PendingWrite): void {
  if (kind === 'guard') addGuard(batch, reference, readVersion);
  else if (kind === 'delete') batch.delete(reference, readVersion ? { lastUpdateTime: readVersion } : {});
  else if (readVersion) batch.update(reference, data, { lastUpdateTime: readVersion });
  else if (readVersion === null) batch.create(reference, data);
  else batch.set(reference, data, { merge: kind === 'merge' });
}

export async function commitWrites(firestore: Firestore, writes: readonly PendingWrite[]): Promise<void> {
  if (writes.every((write) => write.kind === 'guard')) return;
  const batch = firestore.batch();
  for (const write of writes) addWrite(batch, write);
  try {
    await batch.commit();
  } catch (error) {
    throw CONFLICT_CODES.includes((error as { code?: unknown }).code) ? new WriteConflictError() : error;
  }
}
