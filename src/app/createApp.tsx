import { type ComponentType, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { restoreSession } from '@/core/account/boot';
import { runAfterPaint } from '@/lib/afterPaint';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { BootScreen } from './BootScreen';
import type { Runtime } from './createRuntime';
import { type Launch, readLaunch } from './launch';

/**
 * Returns the root component. It draws a stored ticket first, and only then calls `importRuntime`,
 * which loads the rest of the app. This module imports a domain only through its `boot` entry.
 */
export function createApp(importRuntime: () => Promise<Runtime>): ComponentType {
  const sessionRestored = restoreSession();
  let runtimePromise: Promise<Runtime> | undefined;
  function loadRuntime(): Promise<Runtime> {
    runtimePromise ??= sessionRestored.then(importRuntime);
    return runtimePromise;
  }
  backgroundTasks.define(loadRuntime);

  return function App() {
    const [launch, setLaunch] = useState<Launch>();
    const [runtime, setRuntime] = useState<Runtime>();
    const [error, setError] = useState<Error>();

    useEffect(() => {
      sessionRestored.then(readLaunch).then((result) => {
        setLaunch(result);
        if (!result.ticket) loadRuntime().then(setRuntime, setError);
      }, setError);
    }, []);
    useEffect(() => {
      if (!launch?.ticket) return undefined;
      // The runtime loads while the ticket is being painted, but renders only afterwards.
      loadRuntime().catch(setError);
      return runAfterPaint(() => loadRuntime().then(setRuntime, setError));
    }, [launch]);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && launch ? (
          <runtime.MainApp launch={launch} />
        ) : (
          (launch ?? error) && <BootScreen ticket={launch?.ticket} error={error} />
        )}
      </SafeAreaProvider>
    );
  };
}
