import { existsSync, readFileSync } from 'node:fs';
import { parseArgs, parseEnv } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctionsUrl } from '@/domain/contract';
import { Database } from '../functions/src/database/Database';
import { checkDeployment } from './deploymentChecks';
import { runCommand } from './runCommand';

runCommand(async (args) => {
  const { values } = parseArgs({ args, options: { address: { type: 'string' } } });
  const settings = {
    ...(existsSync('.env') ? parseEnv(readFileSync('.env', 'utf8')) : {}),
    ...process.env,
  } as Record<string, string | undefined>;
  const projectId = settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  if (!projectId || !values.address)
    throw new Error(
      "Usage: npm run deployment:check -- --address PUBLIC_IP_OF_THIS_MACHINE, with the app's settings in .env",
    );

  const firestore = getFirestore(initializeApp({ projectId }));
  const authEmulatorHost = settings.FIREBASE_AUTH_EMULATOR_HOST;
  const problemsByCheck = await checkDeployment({
    database: new Database(firestore, { getTime: Date.now }),
    now: Date.now(),
    functionsUrl: settings.FUNCTIONS_URL || getFunctionsUrl(projectId),
    authUrl: `${authEmulatorHost ? `http://${authEmulatorHost}/` : 'https://'}identitytoolkit.googleapis.com`,
    apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    ticketPublicKeys: settings.EXPO_PUBLIC_TICKET_PUBLIC_KEYS?.split(/[\s,]+/) ?? [],
    webhookSecret: settings.RAZORPAY_WEBHOOK_SECRET ?? '',
    ipAddress: values.address,
  });
  await firestore.terminate();

  for (const [name, problems] of Object.entries(problemsByCheck))
    console.log([`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`, ...problems].join('\n       '));
  if (Object.values(problemsByCheck).flat().length > 0) throw new Error('The deployment has problems.');
});
