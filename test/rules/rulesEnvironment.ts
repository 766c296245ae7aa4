import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { DEFAULT_PREFERENCES } from '@/domain/account/user';

const CALLERS = {
  guest: null,
  owner: { claim: 'trekker', storedRole: 'trekker' },
  companion: { claim: 'trekker', storedRole: 'trekker' },
  stranger: { claim: 'trekker', storedRole: 'trekker' },
  gate: { claim: 'gate', storedRole: 'gate' },
  admin: { claim: 'admin', storedRole: 'admin' },
  demotedAdmin: { claim: 'admin', storedRole: 'trekker' },
};
export const CALLER_NAMES = Object.keys(CALLERS);

/** Valid documents of `owner` in the collections that clients may write. */
export const OWNER_DOCUMENTS = {
  users: { id: 'owner', data: { ...DEFAULT_PREFERENCES, role: 'trekker' } },
  readMarks: { id: 'owner', data: { allReadAt: 1, readIds: ['a'] } },
  acknowledgements: {
    id: 'owner.n1',
    data: { id: 'owner.n1', userId: 'owner', noticeId: 'n1', revision: 1 },
  },
};

export async function startRulesEnvironment(projectId) {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const runAsServer = (action) =>
    environment.withSecurityRulesDisabled((context) => action(context.firestore()));

  await runAsServer(async (firestore) => {
    for (const [name, caller] of Object.entries(CALLERS)) {
      if (caller)
        await firestore.doc(`users/${name}`).set({ ...DEFAULT_PREFERENCES, role: caller.storedRole });
    }
    await firestore.doc('notices/n1').set({ notifiedRevision: 1 });
  });

  const clients = Object.fromEntries(
    Object.entries(CALLERS).map(([name, caller]) => {
      const context = caller
        ? environment.authenticatedContext(name, { role: caller.claim })
        : environment.unauthenticatedContext();
      return [name, context.firestore()];
    }),
  );
  return { clients, runAsServer, stop: () => environment.cleanup() };
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
