import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { projectPoint, unprojectPoint } from './mercator.mjs';

const ANIMATION_MS = 300;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const convertToLatLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

// A region means the same on both platforms, whereas only Google's camera takes a zoom.
function convertToRegion({ center, zoom }, { width, height }) {
  const { x, y } = projectPoint(center, zoom);
  const northEast = unprojectPoint({ x: x + width / 2, y: y - height / 2 }, zoom);
  return {
    ...convertToLatLng(center),
    latitudeDelta: 2 * (northEast.lat - center.lat),
    longitudeDelta: 2 * (northEast.lon - center.lon),
  };
}

/**
 * Draws the local tiles with react-native-maps.
 * @param {object} props
 * @param {import('./overlays').MapMarker[]} props.markers
 * @param {import('./overlays').MapLine[]} props.lines
 * @param {object} [props.gestures] Lets the user pan and zoom; a new camera then changes only the
 *   center. Holds minZoom, maxZoom, onDrag (by the user), onMoveStart and onMoveEnd (by anyone).
 */
export default function NativeMapCanvas({
  region,
  tileSource,
  size,
  camera,
  markers,
  lines,
  gestures,
}) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(camera, size));
  const duration = useReducedMotion() ? 1 : ANIMATION_MS; // animateCamera reads 0 as 500.
  const isInteractive = Boolean(gestures);

  useEffect(() => {
    if (isReady && isInteractive) {
      mapRef.current.animateCamera({ center: convertToLatLng(camera.center) }, { duration });
    }
  }, [camera, isReady, isInteractive, duration]);

  const {
    center: { lat, lon },
    zoom,
  } = camera;
  useEffect(() => {
    if (isReady && !isInteractive) {
      mapRef.current.animateToRegion(
        convertToRegion({ center: { lat, lon }, zoom }, size),
        duration,
      );
    }
  }, [lat, lon, zoom, size, isReady, isInteractive, duration]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      // This hides the vendor's map on Android. shouldReplaceMapContent does so on iOS.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      minZoomLevel={gestures?.minZoom}
      maxZoomLevel={gestures?.maxZoom}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={gestures?.onDrag}
      onRegionChangeStart={() => gestures?.onMoveStart()}
      onRegionChangeComplete={({ latitude, longitude }) =>
        gestures?.onMoveEnd({ lat: latitude, lon: longitude })
      }
    >
      <UrlTile
        urlTemplate={tileSource}
        tileSize={region.tilePixels}
        maximumNativeZ={region.maxZoom}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {markers.map(({ id, point, image, label, zIndex, onPress }) => (
        <Marker
          key={id}
          coordinate={convertToLatLng(point)}
          image={image}
          anchor={CENTER_ANCHOR}
          zIndex={zIndex}
          accessibilityLabel={label}
          onPress={onPress}
        />
      ))}
      {/* A route appears later than the rest, and Android can only append children. */}
      {lines.map(({ id, points, color, width }, index) => (
        <Polyline
          key={id}
          coordinates={points.map(convertToLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={index}
        />
      ))}
    </MapView>
  );
}
