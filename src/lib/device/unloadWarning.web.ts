import type { UnloadWarning } from './contracts';

export const addUnloadWarning: UnloadWarning = () => {
  const preventUnload = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
};
