import { useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet } from 'react-native';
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

function createGestureProps({ minZoom, maxZoom, onDrag, onMoveStart, onMoveEnd }) {
  const zoomOffset = Platform.OS === 'ios' ? -1 : 0; // iOS counts zoom levels in tiles of 512 points.
  return {
    minZoomLevel: minZoom + zoomOffset,
    maxZoomLevel: maxZoom + zoomOffset,
    onPanDrag: onDrag,
    onRegionChangeStart: onMoveStart,
    onRegionChangeComplete: ({ latitude: lat, longitude: lon }) => onMoveEnd({ lat, lon }),
  };
}

// Android clips a marker's child view. iOS loads `image` through the bridge, which no longer exists.
function ImageMarker({ point, image, label, zIndex, onPress }) {
  const markerProps = { coordinate: convertToLatLng(point), zIndex, onPress };
  if (Platform.OS === 'android') {
    return (
      <Marker {...markerProps} image={image} anchor={CENTER_ANCHOR} accessibilityLabel={label} />
    );
  }
  return (
    <Marker {...markerProps}>
      <Image source={image} alt={label} />
    </Marker>
  );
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
  const [initialCamera] = useState(camera);
  const isMotionReduced = useReducedMotion();
  const isInteractive = Boolean(gestures);
  const { lat, lon } = camera.center;
  const { zoom } = camera;

  useEffect(() => {
    if (!isReady || !isInteractive || camera === initialCamera) return;
    const target = { center: convertToLatLng(camera.center) };
    if (isMotionReduced) mapRef.current.setCamera(target);
    else mapRef.current.animateCamera(target, { duration: ANIMATION_MS });
  }, [camera, initialCamera, isReady, isInteractive, isMotionReduced]);

  useEffect(() => {
    if (!isReady || isInteractive) return;
    const target = convertToRegion({ center: { lat, lon }, zoom }, size);
    mapRef.current.animateToRegion(target, isMotionReduced ? 0 : ANIMATION_MS);
  }, [lat, lon, zoom, size, isReady, isInteractive, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      // This hides the vendor's map on Android. shouldReplaceMapContent does so on iOS.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle="dark"
      initialRegion={convertToRegion(initialCamera, size)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      {...(gestures && createGestureProps(gestures))}
    >
      <UrlTile
        urlTemplate={tileSource}
        tileSize={region.tilePixels}
        maximumNativeZ={region.maxZoom}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {markers.map((marker) => (
        <ImageMarker key={marker.id} {...marker} />
      ))}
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
