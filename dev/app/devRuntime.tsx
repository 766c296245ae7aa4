import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { createRuntime, type Runtime } from '@/app/createRuntime';
import type { Launch } from '@/app/launch';
import { Deferred } from '@/components/Deferred';
import { FUNCTIONS_REGION } from '@/domain/contract/protocol';
import { DEV_PROJECT_ID, DEV_PUBLIC_KEY } from '../constants';
import { createHttpPushChannel } from '../fakes/httpPushChannel';
import { DevPanel } from './DevPanel';
import { FAKES_URL, STACK_HOST, STACK_PORTS } from './stackAddress';
import { testPaymentSheet, TestPaymentSheetHost } from './TestPaymentSheet';

export async function createDevRuntime(): Promise<Runtime> {
  const runtime = await createRuntime({
    firebase: {
      apiKey: 'local',
      projectId: DEV_PROJECT_ID,
      functionsUrl: `http://${STACK_HOST}:${STACK_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
      prepareAuth: (auth) =>
        connectAuthEmulator(auth, `http://${STACK_HOST}:${STACK_PORTS.auth}`, { disableWarnings: true }),
      prepareFirestore: (firestore) => connectFirestoreEmulator(firestore, STACK_HOST, STACK_PORTS.firestore),
    },
    ticketPublicKeys: [DEV_PUBLIC_KEY],
    mapTiles: { url: `${FAKES_URL}/tiles`, key: 'local', headers: {} },
    paymentSheet: testPaymentSheet,
    pushChannel: createHttpPushChannel(`${FAKES_URL}/push`),
  });

  function MainApp({ launch }: { launch: Launch }) {
    return (
      <>
        <runtime.MainApp launch={launch} />
        <Deferred>
          {() => (
            <>
              <TestPaymentSheetHost />
              <DevPanel />
            </>
          )}
        </Deferred>
      </>
    );
  }
  return { ...runtime, MainApp };
}
