import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { createMapStyle, type MapCanvasProps } from './mapStyle';

/** Creates a map in `container` once it scrolls into view. Returns a function that disposes of it. */
function createMapWhenVisible(container: HTMLElement, onCreated: (map: MapLibreMap) => void): () => void {
  let map: MapLibreMap | undefined;
  let isDisposed = false;

  async function createMap(): Promise<void> {
    const maplibre = await import('maplibre-gl');
    if (isDisposed) return;
    map = new maplibre.Map({ container, attributionControl: false, interactive: false });
    onCreated(map);
  }

  const observer = new IntersectionObserver((entries) => {
    if (!entries.some((entry) => entry.isIntersecting)) return;
    observer.disconnect();
    // Fails without WebGL. The route is then drawn without tiles.
    createMap().catch(() => {});
  });
  observer.observe(container);
  return () => {
    isDisposed = true;
    observer.disconnect();
    map?.remove();
  };
}

export function MapCanvas({ tileUrlTemplate, center: { lat, lon }, zoom }: MapCanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  useEffect(() => (container.current ? createMapWhenVisible(container.current, setMap) : undefined), []);
  useEffect(() => void map?.jumpTo({ center: [lon, lat], zoom }), [map, lat, lon, zoom]);
  useEffect(() => void map?.setStyle(createMapStyle(tileUrlTemplate)), [map, tileUrlTemplate]);
  return <div ref={container} aria-hidden style={{ position: 'absolute', inset: 0 }} />;
}
