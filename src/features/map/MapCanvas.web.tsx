import type { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef, useState } from 'react';
import { createMapStyle, MAP_PADDING, type MapCanvasProps, MARKER_PAINT, toMarkerFeatures } from './mapStyle';
import { RouteSketch } from './RouteSketch';

/** Creates a map in `container` once it scrolls into view. Returns a function that disposes of it. */
function createMapWhenVisible(container: HTMLElement, onCreated: (map: MapLibreMap) => void): () => void {
  let map: MapLibreMap | undefined;
  let isDisposed = false;

  async function createMap(): Promise<void> {
    const maplibre = await import('maplibre-gl');
    if (isDisposed) return;
    // Panning and wheel zoom are off, so that those gestures scroll the screen around the map.
    map = new maplibre.Map({
      container,
      attributionControl: false,
      dragPan: false,
      scrollZoom: false,
      dragRotate: false,
    });
    onCreated(map);
  }

  const observer = new IntersectionObserver((entries) => {
    if (!entries.some((entry) => entry.isIntersecting)) return;
    observer.disconnect();
    // Fails without WebGL. The sketch below the container then stays visible.
    createMap().catch(() => {});
  });
  observer.observe(container);
  return () => {
    isDisposed = true;
    observer.disconnect();
    map?.remove();
  };
}

/** MapLibre GL JS applies only the difference between two styles, so the markers can be part of it. */
function createStyleWithMarkers(props: MapCanvasProps) {
  const style = createMapStyle(props);
  style.sources.markers = { type: 'geojson', data: toMarkerFeatures(props.markers) };
  style.layers.push({ id: 'markers', type: 'circle', source: 'markers', paint: MARKER_PAINT });
  return style;
}

export function MapCanvas(props: MapCanvasProps) {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const styleJson = JSON.stringify(createStyleWithMarkers(props));
  const { onPress } = props;
  const [west, south, east, north] = props.bounds;

  useEffect(() => (container.current ? createMapWhenVisible(container.current, setMap) : undefined), []);
  useEffect(() => void map?.setStyle(JSON.parse(styleJson)), [map, styleJson]);
  useEffect(
    () => void map?.fitBounds([west, south, east, north], { padding: MAP_PADDING, animate: false }),
    [map, west, south, east, north],
  );
  useEffect(
    () => map?.on('click', ({ lngLat }) => onPress?.({ lat: lngLat.lat, lon: lngLat.lng })).unsubscribe,
    [map, onPress],
  );

  return (
    <>
      <RouteSketch {...props} />
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
    </>
  );
}
