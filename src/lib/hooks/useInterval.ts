import { useEffect, useEffectEvent } from 'react';

export function useInterval(callback: () => void, intervalMs: number): void {
  const handleTick = useEffectEvent(callback);
  useEffect(() => {
    const timer = setInterval(() => handleTick(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
}
