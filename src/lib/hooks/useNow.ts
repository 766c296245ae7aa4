import { useEffect, useReducer } from 'react';
import { SECOND_MS } from '@/domain/common/time';
import { getNow, useClockStore } from '../device/clockStore';

/** Returns the server's current time, and renders again every `intervalMs` and on a clock correction. */
export function useNow(intervalMs = 5 * SECOND_MS): number {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useClockStore();
  useEffect(() => {
    const timer = setInterval(requestRender, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getNow();
}
