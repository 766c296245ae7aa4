import { type DocumentData, type Firestore, GrpcStatus } from 'firebase-admin/firestore';
import { hasErrorCode } from '@/domain/common/errors';
import { DAY_MS } from '@/domain/common/time';
import type { Fault } from '@/domain/system';
import { logFailure } from '../common/logging';

const FAULT_RETENTION_MS = 30 * DAY_MS;

/** A stored document lacks a field that cannot be derived. */
export class DamagedDocumentError extends Error {
  override readonly name = 'DamagedDocumentError';

  constructor(
    path: string,
    readonly data: DocumentData,
  ) {
    super(`Document ${path} does not match its format`);
  }
}

/** True for an error that the stored data causes, which a retry would only repeat. */
export function isDataFault(error: unknown): boolean {
  return (
    [DamagedDocumentError, TypeError, RangeError].some((type) => error instanceof type) ||
    hasErrorCode(error, 'not_found')
  );
}

/** Records and logs a fault of the document at `path`, unless it is already recorded. */
export async function recordFault(
  firestore: Firestore,
  path: string,
  error: unknown,
  now: number,
): Promise<void> {
  const fault: Fault = {
    id: path.replaceAll('/', '.'),
    path,
    errorName: error instanceof Error ? error.name : typeof error,
    createdAt: now,
    expiresAt: now + FAULT_RETENTION_MS,
  };
  try {
    await firestore.collection('faults').doc(fault.id).create(fault);
  } catch (writeError) {
    if ((writeError as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS) return;
  }
  logFailure('document_skipped', error, { path });
}
