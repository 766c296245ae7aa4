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

declare module '../database/collections' {
  interface ServerCollections {
    idDocuments: IdDocument;
    idFileChunks: { bytes: Buffer };
  }
}
