import { afterAll, beforeAll, expect, test } from 'vitest';
import { isAllowed, OWNER_DOCUMENTS, startRulesEnvironment } from './rulesEnvironment';

let environment;
beforeAll(async () => void (environment = await startRulesEnvironment('demo-rules-writes')));
afterAll(() => environment.stop());

function writeDocument(caller, collection, overrides) {
  const { id, data } = OWNER_DOCUMENTS[collection];
  return environment.clients[caller].doc(`${collection}/${id}`).set({ ...data, ...overrides });
}

test.each([
  ['their own role', 'users', { role: 'admin' }],
  ['their sign-in contact', 'users', { email: 'other@example.com' }],
  ['a muted closure category', 'users', { mutedCategories: ['closure'] }],
  ['an oversized name', 'users', { displayName: 'x'.repeat(81) }],
  ['an unknown field', 'readMarks', { note: 'x' }],
  ['an acknowledgement for another user', 'acknowledgements', { userId: 'stranger' }],
  ['an acknowledgement of a future revision', 'acknowledgements', { revision: 2 }],
])('an owner cannot write %s', async (_description, collection, overrides) => {
  expect(await isAllowed(writeDocument('owner', collection, overrides))).toBe(false);
});

test('an owner can save a name of 80 Malayalam characters', async () => {
  expect(await isAllowed(writeDocument('owner', 'users', { displayName: 'മ'.repeat(80) }))).toBe(true);
});

test.each([
  ['admin', true],
  ['gate', false],
  ['demotedAdmin', false],
])('%s may list staff: %s', async (caller, expected) => {
  const query = environment.clients[caller].collection('users').where('role', 'in', ['gate', 'admin']);
  expect(await isAllowed(query.get())).toBe(expected);
});
