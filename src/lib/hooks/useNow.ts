import { useReducer } from 'react';
import { getNow, useClockStore } from '../device/clockStore';
import { useInterval } from './useInterval';

/** Returns the server's current time, and renders again every `intervalMs` and on a clock correction. */
export function useNow(intervalMs = 5000): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useClockStore();
  useInterval(requestRender, intervalMs);
  return getNow();
}
