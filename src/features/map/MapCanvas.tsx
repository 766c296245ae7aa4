import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from './mapStyle';

const NativeMap = lazy(() => import('./NativeMap'));

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense>
      <NativeMap {...props} />
    </Suspense>
  );
}
