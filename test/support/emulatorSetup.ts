import { startEmulators } from '../../dev/stack/emulators';

export default async function startTestEmulators() {
  const emulators = await startEmulators({ basePort: 8160, hasFunctions: false });
  return emulators.stop;
}
