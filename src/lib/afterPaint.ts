import { startTransition, useEffect, useState } from 'react';

/** Runs `callback` once the current frame has been drawn. Returns a function that cancels it. */
export function runAfterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(callback, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/** False until the calling component has been drawn once. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  // A transition lets a touch interrupt the render that follows.
  useEffect(() => runAfterPaint(() => startTransition(() => setHasPainted(true))), []);
  return hasPainted;
}
