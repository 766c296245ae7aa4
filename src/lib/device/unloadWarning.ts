import type { UnloadWarning } from './contracts';

// A phone app gets no chance to ask before it is closed.
export const addUnloadWarning: UnloadWarning = () => undefined;
