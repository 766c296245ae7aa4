import { expect, onTestFinished } from 'vitest';
import { HOUR_MS } from '@/domain/common/time';
import { DEV_PUBLIC_KEY } from '../../dev/constants';
import { PAYMENT_CREDENTIALS } from '../../dev/settings';
import { buildFunctions } from '../../functions/src/api/buildFunctions';
import { runDailyJobs } from '../../functions/src/api/jobs';
import { checkDeployment } from '../../scripts/deploymentChecks';
import { NOW } from '../support/builders';
import { startFunctionsHost } from '../support/functionsHost';
import { test } from '../support/serverFixture';

/** Returns only the checks that fail. */
async function runChecks(
  server,
  { functions = {}, proxyAddresses = [], settings = {}, ...targetOverrides } = {},
) {
  await runDailyJobs(server.context);
  await server.advanceTime(0);
  server.overrideSettings(settings);
  const host = await startFunctionsHost(
    { ...buildFunctions(server.context, []), ...functions },
    proxyAddresses,
  );
  onTestFinished(() => host.stop());
  const problemsByCheck = await checkDeployment({
    database: server.context.database,
    now: server.now,
    functionsUrl: host.url,
    authUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
    apiKey: 'key',
    ticketPublicKeys: [DEV_PUBLIC_KEY],
    webhookSecret: PAYMENT_CREDENTIALS.webhookSecret,
    ipAddress: '127.0.0.1',
    ...targetOverrides,
  });
  return Object.fromEntries(Object.entries(problemsByCheck).filter(([, problems]) => problems.length > 0));
}

test('a correct deployment behind one more proxy passes', async ({ server }) => {
  expect(
    await runChecks(server, { proxyAddresses: ['10.0.0.1'], settings: { TRUSTED_PROXY_COUNT: '1' } }),
  ).toEqual({});
});

test.for([
  ['Settings', 'MAIL_FROM is missing', { settings: { MAIL_FROM: '' } }],
  [
    'Callable access',
    'raiseSos is not public',
    { functions: { raiseSos: (_request, response) => response.status(403).send('<h1>Forbidden</h1>') } },
  ],
  ['Sign-in', 'EXPO_PUBLIC_FIREBASE_API_KEY', { apiKey: '' }],
  ['Webhook secret', 'differs', { webhookSecret: 'other' }],
  ['Ticket key', DEV_PUBLIC_KEY, { ticketPublicKeys: ['other'] }],
  ['Jobs', 'minuteJobs last ran 1 h', { now: NOW + HOUR_MS }],
  ["Caller's address", 'see 10.0.0.1', { proxyAddresses: ['10.0.0.1'] }],
  ["Caller's address", 'can forge', { settings: { TRUSTED_PROXY_COUNT: '1' } }],
])('%s alone fails with "%s"', async ([name, expected, options], { server }) => {
  expect(await runChecks(server, options)).toEqual({
    [name]: expect.arrayContaining([expect.stringContaining(expected)]),
  });
});
