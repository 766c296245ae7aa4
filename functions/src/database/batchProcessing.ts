import type { CollectionName, ServerCollections, ServerQuery } from './collections';
import type { Database } from './Database';
import { isDataFault } from './faults';

/** Waits for every promise, then throws the first rejection. One failure does not abandon the others. */
export async function awaitAll<Result>(promises: readonly Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

type DocumentProcessor<Name extends CollectionName> = (document: ServerCollections[Name]) => Promise<unknown>;

/** A document whose data fails `processDocument` is reported once and skipped. Other failures are thrown at the end. */
export async function processDocuments<Name extends IdentifiedCollection>(
  database: Database,
  collection: Name,
  documents: ServerCollections[Name][],
  processDocument: DocumentProcessor<Name>,
): Promise<void> {
  await awaitAll(
    documents.map(async (document) => {
      try {
        await processDocument(document);
      } catch (error) {
        if (!isDataFault(error)) throw error;
        await database.reportFault(`${collection}/${document.id}`, error);
      }
    }),
  );
}

/** Processes every match of `spec`, and throws the first failure after the last page. No page starts once `signal` aborts. */
export async function processEach<Name extends IdentifiedCollection>(
  database: Database,
  spec: ServerQuery<Name>,
  processDocument: DocumentProcessor<Name>,
  signal?: AbortSignal,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of database.listPages(spec)) {
    await processDocuments(database, spec.collection, page, processDocument).catch((error) =>
      errors.push(error),
    );
    if (signal?.aborted) break;
  }
  if (errors.length > 0) throw errors[0];
}

export type IdentifiedCollection = {
  [Name in CollectionName]: ServerCollections[Name] extends { id: string } ? Name : never;
}[CollectionName];

export async function deleteMatches<Name extends CollectionName>(
  database: Database,
  spec: ServerQuery<Name>,
) {
  for (let ids = await database.listIds(spec); ids.length > 0; ids = await database.listIds(spec)) {
    await database.runAtomic((unit) => {
      for (const id of ids) unit.delete(spec.collection, id);
    });
  }
}
