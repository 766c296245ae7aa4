import type { CollectionName, ServerCollections, ServerQuery } from './collections';
import type { Database } from './Database';

/** Waits for every promise, then throws the first rejection. One failure does not abandon the others. */
export async function awaitAll(promises: readonly Promise<unknown>[]): Promise<void> {
  const failure = (await Promise.allSettled(promises)).find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Calls `processDocument` for every match of `spec`. Throws the first failure after the last page. */
export async function processEach<Name extends CollectionName>(
  database: Database,
  spec: ServerQuery<Name>,
  processDocument: (document: ServerCollections[Name]) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of database.listPages(spec)) {
    await awaitAll(page.map((document) => processDocument(document))).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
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
