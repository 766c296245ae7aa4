import { getUserContact } from '@/domain/account';
import { AppError } from '@/domain/common/errors';
import { sumBy } from '@/domain/common/objects';
import { getFileExpiry } from '@/domain/common/retention';
import { DAY_MS } from '@/domain/common/time';
import { getIdFileUrl } from '@/domain/party';
import { getActiveUser, getMailboxId, getUserLockId } from '../account';
import { selectUserBookings } from '../booking';
import { computeSha256 } from '../common/hashing';
import type { Database } from '../database/Database';
import { acquireLock } from '../database/locks';
import type { UnitOfWork } from '../database/UnitOfWork';
import { consumeRateLimit } from '../runtime/rateLimit';
import type { IdDocument } from './documents';
import { validateIdFile } from './idFileValidation';
import { selectUserIdDocuments } from './queries';

// A Firestore document holds at most 1 MiB.
const CHUNK_BYTES = 900_000;
// 72 MB: thirteen PDFs of the largest size, or eighty photos.
const ALLOWANCE_CHUNK_COUNT = 80;

/** An account may upload one allowance a day and store two, and as much again for each ticket that it holds. */
async function consumeStorage(
  database: Database,
  unit: UnitOfWork,
  userId: string,
  chunkCount: number,
): Promise<void> {
  await acquireLock(unit, getUserLockId(userId));
  const [user, documents, ticketCount] = await Promise.all([
    getActiveUser(unit, userId),
    unit.list(selectUserIdDocuments(userId)),
    unit.count(selectUserBookings(userId, ['confirmed', 'entered', 'exited'])),
  ]);
  const maxCount = ALLOWANCE_CHUNK_COUNT * (1 + ticketCount);
  if (sumBy(documents, (document) => document.chunkCount) + chunkCount > 2 * maxCount)
    throw new AppError('storage_full');
  await consumeRateLimit(
    database,
    unit,
    { name: 'uploads', maxCount, windowMs: DAY_MS },
    getMailboxId(getUserContact(user)),
    chunkCount,
  );
}

function listChunkIds({ id, chunkCount }: IdDocument): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${id}.${index}`);
}

/** Stores an immutable file. Repeating the call with the same ID and content resumes or does nothing. */
export async function storeIdFile(
  database: Database,
  identity: Pick<IdDocument, 'id' | 'userId' | 'passengerId'>,
  upload: Buffer,
): Promise<IdDocument> {
  const { bytes, mime } = await validateIdFile(upload);
  const contentHash = computeSha256(bytes);

  // The metadata is written first, so that the retention job finds the chunks of an interrupted upload.
  const document = await database.runAtomic(async (unit) => {
    const existing = await unit.find('idDocuments', identity.id);
    if (existing?.userId === identity.userId && existing.contentHash === contentHash) return existing;
    if (existing) throw new AppError('forbidden');
    const chunkCount = Math.ceil(bytes.length / CHUNK_BYTES);
    await consumeStorage(database, unit, identity.userId, chunkCount);
    const created: IdDocument = {
      ...identity,
      mime,
      contentHash,
      fileUrl: getIdFileUrl(identity.id),
      chunkCount,
      uploadedAt: null,
      purgeAt: getFileExpiry(unit.now),
    };
    unit.set('idDocuments', created.id, created);
    return created;
  });
  if (document.uploadedAt !== null) return document;

  await Promise.all(
    listChunkIds(document).map((chunkId, index) =>
      database.runAtomic((unit) => {
        unit.set('idFileChunks', chunkId, {
          bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
        });
      }),
    ),
  );
  return database.runAtomic((unit) => {
    const completed = { ...document, uploadedAt: unit.now };
    unit.set('idDocuments', document.id, completed);
    return completed;
  });
}

export async function readIdFile(database: Database, document: IdDocument): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for (const chunkId of listChunkIds(document))
    chunks.push((await database.get('idFileChunks', chunkId)).bytes);
  return Buffer.concat(chunks);
}

export function deleteIdFile(unit: UnitOfWork, document: IdDocument): void {
  for (const chunkId of listChunkIds(document)) unit.delete('idFileChunks', chunkId);
  unit.delete('idDocuments', document.id);
}
