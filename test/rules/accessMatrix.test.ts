import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TASK_QUEUES } from '../../functions/src/tasks/outbox';
import { CALLER_NAMES, isAllowed, OWNER_DOCUMENTS, startRulesEnvironment } from './rulesEnvironment';

function allowReads(...callers) {
  return { get: callers, list: callers };
}

const OWNER = ['owner'];
const PUBLIC = allowReads(...CALLER_NAMES);
const SERVER_ONLY = {};

/** The callers that may use each method. A method that is absent is denied to everyone. */
const EXPECTED_ACCESS = {
  treks: PUBLIC,
  schedules: PUBLIC,
  slots: PUBLIC,
  weather: PUBLIC,
  notices: PUBLIC,
  declarationForms: PUBLIC,
  users: { get: OWNER, update: OWNER },
  passengers: allowReads('owner'),
  vehicles: allowReads('owner'),
  readMarks: { get: OWNER, create: OWNER, update: OWNER },
  acknowledgements: { ...allowReads('owner'), create: OWNER, update: OWNER },
  sightingReports: allowReads('owner', 'admin'),
  pings: allowReads('owner', 'admin'),
  gateDevices: allowReads('admin'),
  bookingSummaries: allowReads('admin'),
  faults: allowReads('admin'),
  messages: allowReads('admin'),
  channelStatuses: allowReads('admin'),
  jobRuns: allowReads('admin'),
  bookings: allowReads('owner'),
  companionTrips: allowReads('owner'),
  waitlistEntries: allowReads('owner'),
  alerts: allowReads('owner'),
  declarations: allowReads('owner'),
  refunds: allowReads('owner', 'admin'),
  sosEvents: allowReads('owner', 'admin'),
  roster: allowReads('gate', 'admin'),
  noticeRevisions: allowReads('admin'),
  auditLog: allowReads('admin'),
  accounts: SERVER_ONLY,
  signInCodes: SERVER_ONLY,
  rateLimits: SERVER_ONLY,
  locks: SERVER_ONLY,
  holds: SERVER_ONLY,
  deploymentChecks: SERVER_ONLY,
  holdUsages: SERVER_ONLY,
  invitations: SERVER_ONLY,
  orders: SERVER_ONLY,
  pendingReplacements: SERVER_ONLY,
  payments: SERVER_ONLY,
  idDocuments: SERVER_ONLY,
  idFileChunks: SERVER_ONLY,
  noticeDeliveries: SERVER_ONLY,
  gateMarks: SERVER_ONLY,
  sosWithdrawals: SERVER_ONLY,
  migrations: SERVER_ONLY,
  ...Object.fromEntries(TASK_QUEUES.map((queue) => [queue, SERVER_ONLY])),
};

const METHODS = {
  get: (reference) => reference.get({ source: 'server' }),
  list: (reference) => reference.parent.where('userId', '==', 'owner').get({ source: 'server' }),
  create: (reference, data) => reference.set(data),
  update: (reference, data) => reference.update(data),
  delete: (reference) => reference.delete(),
};

let environment;
beforeAll(async () => void (environment = await startRulesEnvironment('demo-rules-matrix')));
afterAll(() => environment.stop());

describe.each(Object.keys(EXPECTED_ACCESS))('%s', (collection) => {
  const { id, data } = OWNER_DOCUMENTS[collection] ?? {
    id: 'document-1',
    data: { userId: 'owner', companionUserIds: { 'passenger-1': 'companion' } },
  };
  const path = `${collection}/${id}`;

  function resetDocument(shouldExist) {
    return environment.runAsServer((firestore) =>
      shouldExist ? firestore.doc(path).set(data) : firestore.doc(path).delete(),
    );
  }

  test.each(Object.keys(METHODS))('%s is allowed for exactly the expected callers', async (method) => {
    const allowedCallers = [];
    await resetDocument(method !== 'create');
    for (const caller of CALLER_NAMES) {
      if (await isAllowed(METHODS[method](environment.clients[caller].doc(path), data))) {
        allowedCallers.push(caller);
        await resetDocument(method !== 'create');
      }
    }
    await resetDocument(true);
    expect(allowedCallers).toEqual(EXPECTED_ACCESS[collection][method] ?? []);
  });
});
