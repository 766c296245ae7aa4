import {
  type DocumentData,
  type DocumentReference,
  type Firestore,
  GrpcStatus,
  type Timestamp,
  type WriteBatch,
} from 'firebase-admin/firestore';

export interface PendingWrite {
  reference: DocumentReference;
  kind: 'set' | 'merge' | 'delete';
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

function addWrite(batch: WriteBatch, { reference, kind, data, readVersion }: PendingWrite): void {
  if (kind === 'delete') batch.delete(reference, readVersion ? { lastUpdateTime: readVersion } : {});
  else if (readVersion) batch.update(reference, data, { lastUpdateTime: readVersion });
  else if (readVersion === null) batch.create(reference, data);
  else batch.set(reference, data, { merge: kind === 'merge' });
}

export async function commitWrites(firestore: Firestore, writes: readonly PendingWrite[]): Promise<void> {
  if (writes.length === 0) return;
  const batch = firestore.batch();
  for (const write of writes) addWrite(batch, write);
  try {
    await batch.commit();
  } catch (error) {
    throw CONFLICT_CODES.includes((error as { code?: unknown }).code) ? new WriteConflictError() : error;
  }
}
