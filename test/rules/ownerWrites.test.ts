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
  ['a full Aadhaar number', 'passengers', { idNumber: '234123412346' }],
  ['an unknown field', 'passengers', { note: 'x' }],
  ['a passenger for another user', 'passengers', { userId: 'stranger' }],
  ['a ping after exit', 'pings', { bookingId: 'exited' }],
  ['a ping with an invalid latitude', 'pings', { lat: 91 }],
  ['an acknowledgement of a future revision', 'acknowledgements', { revision: 2 }],
])('an owner cannot write %s', async (_description, collection, overrides) => {
  expect(await isAllowed(writeDocument('owner', collection, overrides))).toBe(false);
});

test("a stranger cannot add a ping to another user's booking", async () => {
  expect(await isAllowed(writeDocument('stranger', 'pings', { userId: 'stranger' }))).toBe(false);
});

test("a stranger cannot take over another user's vehicle", async () => {
  await writeDocument('owner', 'vehicles', {});
  expect(await isAllowed(writeDocument('stranger', 'vehicles', { userId: 'stranger' }))).toBe(false);
});

test('an owner can save a name of 80 Malayalam characters', async () => {
  expect(await isAllowed(writeDocument('owner', 'passengers', { name: 'മ'.repeat(80) }))).toBe(true);
});

test.each([
  ['admin', true],
  ['gate', false],
  ['demotedAdmin', false],
])('%s may list staff: %s', async (caller, expected) => {
  const query = environment.clients[caller].collection('users').where('role', 'in', ['gate', 'admin']);
  expect(await isAllowed(query.get())).toBe(expected);
});
