import { QueryClientProvider } from '@tanstack/react-query';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createRuntime, type Runtime } from '@/app/createRuntime';
import type { Launch } from '@/app/launch';
import { FUNCTIONS_REGION } from '@/domain/contract/operations';
import { initializeFirebase } from '@/lib/firebase/firebase';
import { queryClient } from '@/core/server/queryClient';
import { DEV_PROJECT_ID, DEV_PUBLIC_KEY } from '../constants';
import { createHttpPushChannel } from '../fakes/httpPushChannel';
import { DevPanel } from './DevPanel';
import { FAKES_URL, STACK_HOST, STACK_PORTS } from './stackAddress';
import { testPaymentSheet, TestPaymentSheetHost } from './TestPaymentSheet';

export async function createDevRuntime(): Promise<Runtime> {
  const { auth, firestore } = initializeFirebase({ apiKey: 'local', projectId: DEV_PROJECT_ID });
  connectAuthEmulator(auth, `http://${STACK_HOST}:${STACK_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, STACK_HOST, STACK_PORTS.firestore);

  const runtime = await createRuntime({
    functionsUrl: `http://${STACK_HOST}:${STACK_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
    ticketPublicKeys: [DEV_PUBLIC_KEY],
    mapTiles: { url: `${FAKES_URL}/tiles`, key: 'local', headers: {} },
    paymentSheet: testPaymentSheet,
    pushChannel: createHttpPushChannel(`${FAKES_URL}/push`),
  });

  function MainApp({ launch }: { launch: Launch }) {
    return (
      <QueryClientProvider client={queryClient}>
        <runtime.MainApp launch={launch} />
        <TestPaymentSheetHost />
        <DevPanel />
      </QueryClientProvider>
    );
  }
  return { ...runtime, MainApp };
}
