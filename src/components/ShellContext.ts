import { createContext, type ReactNode } from 'react';

interface Shell {
  /** False until the first screen has been drawn. */
  hasStarted: boolean;
  isOffline: boolean;
  screenBanners: ReactNode;
}

/** App-wide state that the kit displays. It arrives by context, so that the kit imports no store. */
export const ShellContext = createContext<Shell>({ hasStarted: true, isOffline: false, screenBanners: null });
