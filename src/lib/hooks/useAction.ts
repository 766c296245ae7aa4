import { useEffect, useRef, useState } from 'react';
import { logError } from '../logger';

export interface Action<Parameters extends unknown[], Result = unknown> {
  run: (...parameters: Parameters) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  result: Result | undefined;
  error: Error | null;
}

type ActionState<Result> = Omit<Action<never, Result>, 'run' | 'reset'>;

const IDLE_STATE = { isPending: false, isSuccess: false, result: undefined, error: null };

/**
 * Tracks an asynchronous user action. `run` is ignored while a run is pending, which absorbs double taps.
 * `onSuccess` is skipped if the component has unmounted.
 */
export function useAction<Parameters extends unknown[], Result>(
  perform: (...parameters: Parameters) => Promise<Result>,
  onSuccess?: (result: Result) => void,
): Action<Parameters, Result> {
  const [state, setState] = useState<ActionState<Result>>(IDLE_STATE);
  const isRunning = useRef(false);
  const successHandler = useRef(onSuccess);
  useEffect(() => {
    successHandler.current = onSuccess;
    return () => void (successHandler.current = undefined);
  });

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ ...IDLE_STATE, isPending: true });
    try {
      const result = await perform(...parameters);
      setState({ ...IDLE_STATE, isSuccess: true, result });
      successHandler.current?.(result);
    } catch (error) {
      logError('action_failed', error);
      setState({ ...IDLE_STATE, error: error as Error });
    } finally {
      isRunning.current = false;
    }
  }

  return { ...state, run: (...parameters) => void run(...parameters), reset: () => setState(IDLE_STATE) };
}
