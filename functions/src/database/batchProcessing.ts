import type { CollectionName, ServerCollections, ServerQuery } from './collections';
import type { Database } from './Database';
import { isDataFault } from './faults';

/** Waits for every promise, then throws the first rejection. One failure does not abandon the others. */
export async function awaitAll<Result>(promises: readonly Promise<Result>[]): Promise<Result[]> {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}

/**
 * Calls `processDocument` for every match of `spec`. A document whose data fails it is reported once and
 * skipped. The first transient failure is thrown after the last page.
 */
export async function processEach<Name extends IdentifiedCollection>(
  database: Database,
  spec: ServerQuery<Name>,
  processDocument: (document: ServerCollections[Name]) => Promise<unknown>,
): Promise<void> {
  const transientErrors: unknown[] = [];
  async function processIsolated(document: ServerCollections[Name]): Promise<void> {
    try {
      await processDocument(document);
    } catch (error) {
      if (isDataFault(error)) await database.reportFault(`${spec.collection}/${document.id}`, error);
      else transientErrors.push(error);
    }
  }
  for await (const page of database.listPages(spec)) await Promise.all(page.map(processIsolated));
  if (transientErrors.length > 0) throw transientErrors[0];
}

type IdentifiedCollection = {
  [Name in CollectionName]: ServerCollections[Name] extends { id: string } ? Name : never;
}[CollectionName];

export async function deleteMatches<Name extends IdentifiedCollection>(
  database: Database,
  spec: ServerQuery<Name>,
) {
  for await (const page of database.listPages(spec)) {
    await database.runAtomic((unit) => {
      for (const { id } of page) unit.delete(spec.collection, id);
    });
  }
}
