import type { ReactNode } from 'react';
import { useHasPainted } from '@/lib/afterPaint';

/** Renders its children after the screen's first frame. For content below the fold that loads large modules. */
export function Deferred({ children }: { children: () => ReactNode }) {
  return useHasPainted() ? children() : null;
}
