import { createContext, type ReactNode } from 'react';

/** App-wide state that the kit displays. It arrives by context, so that the kit imports no store. */
export const ShellContext = createContext<{ isOffline: boolean; screenBanners: ReactNode }>({
  isOffline: false,
  screenBanners: null,
});
