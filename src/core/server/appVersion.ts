import { createParser } from '@/lib/parser';
import { createPersistedStore } from '@/lib/storage/persistence';
import packageInfo from '../../../package.json';

/** `outdatedVersion` is the version that the server refused. Installing another version ends the state. */
const useVersionStore = createPersistedStore({
  name: 'appVersion',
  owner: 'device',
  initialState: { outdatedVersion: '' },
  parse: createParser<{ outdatedVersion: string }>({ outdatedVersion: 'string' }),
});

// Not expo-constants: Metro caches its inlined manifest across a change of version.
export function getAppVersion(): string {
  return packageInfo.version;
}

export function recordUpdateRequirement(isRequired: boolean): void {
  const outdatedVersion = isRequired ? getAppVersion() : '';
  if (useVersionStore.getState().outdatedVersion !== outdatedVersion)
    void useVersionStore.update({ outdatedVersion });
}

export function useIsUpdateRequired(): boolean {
  return useVersionStore(
    ({ outdatedVersion }) => outdatedVersion !== '' && outdatedVersion === getAppVersion(),
  );
}
