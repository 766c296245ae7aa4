import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseContact } from '@/domain/common/contact';
import { Database } from '../functions/src/database/Database';
import { createAdministrator } from '../functions/src/system';
import { runCommand } from './runCommand';

runCommand(async (args) => {
  const { values, positionals } = parseArgs({
    args,
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  const contact = parseContact(positionals.join(' '));
  if (!values.project || !contact) {
    throw new Error('Usage: npm run admin:create -- --project PROJECT_ID MOBILE_NUMBER_OR_EMAIL');
  }
  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  await createAdministrator(new Database(firestore, { getTime: Date.now }), contact);
  await firestore.terminate();
  console.log(`${contact} is an administrator of ${values.project} from the next sign-in.`);
});
