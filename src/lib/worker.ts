import { logError } from './logger';

export type Disposer = () => void;

interface Observable {
  subscribe(listener: () => void): Disposer;
}

export function combineDisposers(disposers: readonly (Disposer | undefined)[]): Disposer {
  return () => disposers.forEach((dispose) => dispose?.());
}

/**
 * Runs `work` now, after every change of `triggers`, and every `intervalMs`, one run at a time.
 * A rejection is only logged: `work` reads its input from a store, so the next run retries it.
 */
export function startWorker(
  work: () => Promise<unknown>,
  triggers: readonly Observable[],
  intervalMs?: number,
): Disposer {
  let isRunning = false;
  let isRequested = false;

  async function requestRun(): Promise<void> {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await work().catch((error: unknown) => logError('worker_failed', error));
    }
    isRunning = false;
  }

  const timer = intervalMs ? setInterval(requestRun, intervalMs) : undefined;
  const unsubscribeTriggers = combineDisposers(triggers.map((trigger) => trigger.subscribe(requestRun)));
  void requestRun();
  return () => {
    isRequested = false;
    clearInterval(timer);
    unsubscribeTriggers();
  };
}
