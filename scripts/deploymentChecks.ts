import { randomUUID } from 'node:crypto';
import { formatAge, MINUTE_MS } from '@/domain/common/time';
import { DEDICATED_CALLABLES } from '@/domain/contract';
import { type DeploymentReport, hasJobStopped, JOBS } from '@/domain/system';
import { selectAdministrators } from '../functions/src/account';
import { computeHmac } from '../functions/src/common/hashing';
import type { Database } from '../functions/src/database/Database';

const REQUEST_TIMEOUT_MS = 30_000;
// From the range that is reserved for documentation, so it is nobody's real address.
const FORGED_ADDRESS = '192.0.2.1';

export interface DeploymentTarget {
  database: Database;
  now: number;
  functionsUrl: string;
  /** The base URL of Firebase Auth's REST API. */
  authUrl: string;
  apiKey: string;
  ticketPublicKeys: string[];
  /** The secret as it is set in Razorpay's dashboard. */
  webhookSecret: string;
  /** This machine's public address. */
  ipAddress: string;
}

async function postJson(url: string, body: unknown, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  // Google's front end answers in HTML, and the functions in JSON.
  return { status: response.status, json: await response.json().catch(() => null) };
}

async function checkAccess({ functionsUrl }: DeploymentTarget): Promise<string[]> {
  const problems: string[] = [];
  for (const name of ['api', ...DEDICATED_CALLABLES, 'idFiles', 'paymentWebhook', 'smsReports']) {
    const { status, json } = await postJson(`${functionsUrl}/${name}`, { data: {} });
    if (!json && status >= 400)
      problems.push(
        status === 403
          ? `${name} is not public. Give allUsers the Cloud Run Invoker role on it.`
          : `${name} answered HTTP ${status}. Deploy it again.`,
      );
  }
  return problems;
}

async function fetchReport({ database, functionsUrl, now }: DeploymentTarget): Promise<DeploymentReport> {
  const checkId = randomUUID();
  await database.runAtomic((unit) =>
    unit.set('deploymentChecks', checkId, { expiresAt: now + 10 * MINUTE_MS }),
  );
  try {
    const { status, json } = await postJson(
      `${functionsUrl}/api`,
      { data: { operation: 'inspectDeployment', input: { checkId } } },
      { 'X-Forwarded-For': FORGED_ADDRESS },
    );
    if (!json?.result)
      throw new Error(
        `api answered HTTP ${status}. Check its access, and that its service account can use Firestore.`,
      );
    return json.result.output;
  } finally {
    await database.runAtomic((unit) => unit.delete('deploymentChecks', checkId));
  }
}

async function checkSignIn(
  { authUrl, apiKey, database }: DeploymentTarget,
  { customToken }: DeploymentReport,
): Promise<string[]> {
  if (!customToken)
    return [
      'The functions cannot sign tokens. Enable the IAM Credentials API, and give their service account the Token Creator role.',
    ];
  const { json } = await postJson(`${authUrl}/v1/accounts:signInWithCustomToken?key=${apiKey}`, {
    token: customToken,
    returnSecureToken: true,
  });
  if (!json?.idToken)
    return [`Firebase Auth refused the token with EXPO_PUBLIC_FIREBASE_API_KEY: ${json?.error?.message}`];
  await postJson(`${authUrl}/v1/accounts:delete?key=${apiKey}`, { idToken: json.idToken });
  return (await database.count(selectAdministrators())) > 0
    ? []
    : ['There is no administrator. Run npm run admin:create.'];
}

async function checkWebhook({ functionsUrl, webhookSecret }: DeploymentTarget): Promise<string[]> {
  if (!webhookSecret)
    return ["Set RAZORPAY_WEBHOOK_SECRET to the secret in Razorpay's dashboard, and run this again."];
  const { status, json } = await postJson(
    `${functionsUrl}/paymentWebhook`,
    {},
    { 'X-Razorpay-Signature': computeHmac(webhookSecret, '{}') },
  );
  if (json?.code === 'signature_invalid')
    return ['The deployed RAZORPAY_WEBHOOK_SECRET differs from the one given here.'];
  return status === 204 ? [] : [`paymentWebhook answered HTTP ${status}.`];
}

function checkTicketKey(
  { ticketPublicKeys }: DeploymentTarget,
  { ticketPublicKey }: DeploymentReport,
): string[] {
  if (!ticketPublicKey) return ['TICKET_SIGNING_KEY is not usable.'];
  return ticketPublicKeys.includes(ticketPublicKey)
    ? []
    : [`EXPO_PUBLIC_TICKET_PUBLIC_KEYS lacks ${ticketPublicKey}, so the gate would refuse every ticket.`];
}

async function checkJobs({ database, now }: DeploymentTarget): Promise<string[]> {
  const runs = await database.list({ collection: 'jobRuns' });
  return Object.keys(JOBS).flatMap((name) => {
    const run = runs.find(({ id }) => id === name);
    if (!run || hasJobStopped(run, now))
      return `${name} ${run ? `last ran ${formatAge(run.finishedAt, now)}` : 'has never run'}. Start it in Cloud Scheduler.`;
    return run.failedSteps.length > 0
      ? `${name} failed in ${run.failedSteps.join(', ')}. See its log; an index may still be building.`
      : [];
  });
}

function checkAddress({ ipAddress }: DeploymentTarget, report: DeploymentReport): string[] {
  if (report.ipAddress === FORGED_ADDRESS)
    return ['A caller can forge the address that the rate limits see. Lower TRUSTED_PROXY_COUNT.'];
  return report.ipAddress === ipAddress
    ? []
    : [
        `The rate limits see ${report.ipAddress}, not ${ipAddress}. If that is a proxy, raise TRUSTED_PROXY_COUNT.`,
      ];
}

/** Returns the problems that each check found. A check that cannot run reports why. */
export async function checkDeployment(target: DeploymentTarget): Promise<Record<string, string[]>> {
  const report = fetchReport(target);
  const checks = {
    'Callable access': checkAccess(target),
    Settings: report.then(({ settingProblems }) => settingProblems),
    'Sign-in': report.then((result) => checkSignIn(target, result)),
    'Webhook secret': checkWebhook(target),
    'Ticket key': report.then((result) => checkTicketKey(target, result)),
    Jobs: checkJobs(target),
    "Caller's address": report.then((result) => checkAddress(target, result)),
  };
  const results = Object.entries(checks).map(async ([name, check]) => [
    name,
    await check.catch((error: Error) => [error.message]),
  ]);
  return Object.fromEntries(await Promise.all(results));
}
