import { useEffect } from 'react';
import { create } from 'zustand';

export const useIsScrollLocked = create(() => false);

/** Disables screen scrolling while the calling component is mounted. */
export function useScrollLock(): void {
  useEffect(() => {
    useIsScrollLocked.setState(true);
    return () => useIsScrollLocked.setState(false);
  }, []);
}
