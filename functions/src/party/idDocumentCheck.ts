import { AppError } from '@/domain/common/errors';
import { getFileExpiry } from '@/domain/common/retention';
import { type Passenger, requiresIdDocument } from '@/domain/party';
import type { UnitOfWork } from '../database/UnitOfWork';

/** Checks the passenger's ID file where one is required, and drops the reference where none is. */
export async function resolveIdDocument(
  unit: UnitOfWork,
  passenger: Passenger,
  userId: string,
): Promise<Passenger> {
  if (!requiresIdDocument(passenger)) return { ...passenger, idDocumentId: null };
  const document = passenger.idDocumentId ? await unit.find('idDocuments', passenger.idDocumentId) : null;
  if (document?.userId !== userId || document.uploadedAt === null) {
    throw new AppError('id_document_missing', { itemId: passenger.id });
  }
  // The write also makes a concurrent purge, which has not seen this booking, start again.
  if (document.purgeAt !== null)
    unit.merge('idDocuments', document.id, { purgeAt: Math.max(document.purgeAt, getFileExpiry(unit.now)) });
  return passenger;
}
