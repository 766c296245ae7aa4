import type { PropsWithChildren } from 'react';

/** In a browser that gesture reloads the page. */
export function SwipeDownArea({ children }: PropsWithChildren) {
  return children;
}
