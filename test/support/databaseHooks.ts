import { onTestFinished, vi } from 'vitest';
import { UnitOfWork } from '../../functions/src/database/UnitOfWork';
import * as writes from '../../functions/src/database/writes';

/** Passes the next commit that writes to `collection` through `wrapCommit`. */
function wrapNextCommitTo(collection, wrapCommit) {
  const { commitWrites } = writes;
  const spy = vi.spyOn(writes, 'commitWrites').mockImplementation((firestore, pendingWrites) => {
    const commit = () => commitWrites(firestore, pendingWrites);
    if (!pendingWrites.some(({ reference, kind }) => reference.parent.id === collection && kind !== 'guard'))
      return commit();
    spy.mockRestore();
    return wrapCommit(commit);
  });
  onTestFinished(() => spy.mockRestore());
}

/** Runs `action` after a unit's reads and before its commit, which makes a race deterministic. */
export function runBeforeCommitTo(collection, action) {
  wrapNextCommitTo(collection, (commit) => action().then(commit));
}

/** Sends a commit twice, as the SDK does when the first response is lost. */
export function repeatNextCommitTo(collection) {
  wrapNextCommitTo(collection, (commit) => commit().then(commit));
}

/** Runs `action` between a unit's earlier reads and its next read of a document of `collection`. */
export function runBeforeReadOf(collection, action) {
  const { find } = UnitOfWork.prototype;
  const spy = vi.spyOn(UnitOfWork.prototype, 'find').mockImplementation(async function (name, id) {
    if (name === collection) {
      spy.mockRestore();
      await action();
    }
    return find.call(this, name, id);
  });
  onTestFinished(() => spy.mockRestore());
}
