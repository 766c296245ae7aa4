import { lazy, Suspense } from 'react';
import type { MapCanvasProps } from './mapStyle';
import { RouteSketch } from './RouteSketch';

const NativeMap = lazy(() => import('./NativeMap'));

export function MapCanvas(props: MapCanvasProps) {
  return (
    <Suspense fallback={<RouteSketch {...props} />}>
      <NativeMap {...props} />
    </Suspense>
  );
}
