export const MAX_ID_FILE_BYTES = 5 * 1024 * 1024;
export const ID_FILE_MIME_TYPES = ['image/jpeg', 'application/pdf'];

export interface IdDocument {
  id: string;
  userId: string;
  passengerId: string;
  /** Path of the storage endpoint, relative to the functions' base URL. */
  fileUrl: string;
  mime: string;
  contentHash: string;
  chunkCount: number;
  /** Null until every chunk has been written. */
  uploadedAt: number | null;
  /** When the retention job next evaluates the file. Null retains it indefinitely. */
  purgeAt: number | null;
}

export function getIdFileUrl(documentId: string): string {
  return `/idFiles/${documentId}`;
}
