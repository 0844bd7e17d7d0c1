import { decode } from '@mapbox/polyline';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../appContext';
import { fitCamera, getBoundsCenter, getZoomForWidth } from './geometry';
import MapFrame from './MapFrame';
import { createLines, createMarkers } from './overlays';
import { spreadPins } from './spreadPins';

const FIT_PADDING = 32;
const START_POINT_ZOOM = 16;

function chooseCamera(points, { region, size }) {
  if (points.length === 0) {
    return {
      center: getBoundsCenter(region.bounds),
      zoom: getZoomForWidth(region.bounds, size.width),
    };
  }
  const maxZoom = points.length === 1 ? START_POINT_ZOOM : region.maxZoom;
  return fitCamera(points, { ...size, padding: FIT_PADDING, maxZoom });
}

function FittedCanvas({
  startPoint,
  pins = [],
  routePolyline,
  fitsRoute,
  onPinPress,
  ...canvasProps
}) {
  const { MapCanvas } = useServices();
  const route = decode(routePolyline ?? '').map(([lat, lon]) => ({ lat, lon }));
  const points = [startPoint, ...pins.map(({ point }) => point), ...(fitsRoute ? route : [])];

  const camera = chooseCamera(points.filter(Boolean), canvasProps);
  const placedPins = spreadPins(pins, startPoint, camera, canvasProps.size);

  return (
    <View style={[StyleSheet.absoluteFill, !onPinPress && styles.transparentToTouch]}>
      <MapCanvas
        {...canvasProps}
        camera={camera}
        markers={createMarkers(startPoint, placedPins, onPinPress)}
        lines={createLines(placedPins, route)}
      />
    </View>
  );
}

/**
 * A map that is fitted to its start point and pins, or to the region when it has neither.
 * A pin is `{id, point, number, name, isSelected}`.
 */
export default function StaticMap({ hasRetryButton, style, ...content }) {
  return (
    <MapFrame
      hasRetryButton={hasRetryButton}
      style={style}
      renderCanvas={(canvasProps) => <FittedCanvas {...content} {...canvasProps} />}
    />
  );
}

const styles = StyleSheet.create({
  transparentToTouch: { pointerEvents: 'none' },
});
