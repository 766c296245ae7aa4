import { type ComponentType, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { backgroundTasks } from '@/lib/device/backgroundTasks';
import { BootScreen } from './BootScreen';
import type { Runtime } from './createRuntime';
import { type Launch, readLaunch } from './launch';

/** Runs `callback` once the current frame has been drawn. */
function runAfterPaint(callback: () => void): void {
  requestAnimationFrame(() => setTimeout(callback, 0));
}

/**
 * Returns the root component. It draws a stored ticket first, and only then calls `importRuntime`,
 * which loads Firebase, navigation and every screen. This module must not import any of those.
 */
export function createApp(importRuntime: () => Promise<Runtime>): ComponentType {
  let runtimePromise: Promise<Runtime> | undefined;
  function loadRuntime(): Promise<Runtime> {
    runtimePromise ??= importRuntime();
    return runtimePromise;
  }
  backgroundTasks.define(loadRuntime);

  return function App() {
    const [launch, setLaunch] = useState<Launch>();
    const [runtime, setRuntime] = useState<Runtime>();
    const [error, setError] = useState<Error>();

    useEffect(() => {
      readLaunch().then(setLaunch, setError);
    }, []);

    useEffect(() => {
      const startRuntime = () => void loadRuntime().then(setRuntime, setError);
      if (launch?.ticket) runAfterPaint(startRuntime);
      else if (launch) startRuntime();
    }, [launch]);

    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {runtime && launch ? (
          <runtime.MainApp launch={launch} />
        ) : (
          <BootScreen ticket={launch?.ticket} error={error} />
        )}
      </SafeAreaProvider>
    );
  };
}
