import { map as createMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef } from 'react';
import { convertToLatLng, createOverlayLayer, createTileLayer } from './leafletLayers';

const CONTAINER_STYLE = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' };
const GESTURE_OPTIONS = ['dragging', 'touchZoom', 'scrollWheelZoom', 'doubleClickZoom', 'keyboard'];

/** Draws the props of NativeMapCanvas with Leaflet. */
export default function PreviewMapCanvas({
  region,
  tileSource,
  size,
  camera,
  markers,
  lines,
  gestures,
}) {
  const containerRef = useRef(null);
  const mapRef = useRef(null);
  const isInteractive = Boolean(gestures);

  const handleMapEvent = useEffectEvent(({ type, target }) => {
    const { lat, lng: lon } = target.getCenter();
    const handlerName = { dragstart: 'onDrag', movestart: 'onMoveStart', moveend: 'onMoveEnd' }[
      type
    ];
    gestures?.[handlerName]({ lat, lon });
  });

  const createConfiguredMap = useEffectEvent(() =>
    createMap(containerRef.current, {
      ...Object.fromEntries(GESTURE_OPTIONS.map((name) => [name, isInteractive])),
      center: convertToLatLng(camera.center),
      zoom: camera.zoom,
      minZoom: gestures?.minZoom,
      zoomSnap: 0,
      zoomControl: false,
      zoomAnimation: false,
      fadeAnimation: false,
      attributionControl: false,
      layers: [createTileLayer(tileSource, region)],
    }),
  );

  useEffect(() => {
    const map = createConfiguredMap().on('dragstart movestart moveend', (event) =>
      handleMapEvent(event),
    );
    mapRef.current = map;
    return () => map.remove();
  }, []);

  useEffect(() => {
    mapRef.current.invalidateSize();
  }, [size]);

  useEffect(() => {
    const map = mapRef.current;
    map.setView(convertToLatLng(camera.center), isInteractive ? map.getZoom() : camera.zoom, {
      animate: false,
    });
  }, [camera, isInteractive]);

  useEffect(() => {
    const layer = createOverlayLayer(markers, lines).addTo(mapRef.current);
    return () => layer.remove();
  }, [markers, lines]);

  return <div ref={containerRef} style={CONTAINER_STYLE} />;
}
