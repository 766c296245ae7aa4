export const MAX_ID_FILE_BYTES = 5 * 1024 * 1024;
export const ID_FILE_MIME_TYPES = ['image/jpeg', 'application/pdf'];

export function getIdFileUrl(documentId: string): string {
  return `/idFiles/${documentId}`;
}
