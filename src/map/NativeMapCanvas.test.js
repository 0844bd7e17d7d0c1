import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { REGION, STATION } from '../../test/fixtures';
import NativeMapCanvas from './NativeMapCanvas';
import { createLines, createMarkers } from './overlays';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const TILE_URL = 'file:///tiles/v1/{z}/{x}/{y}.png';

function renderCanvas(platform, props) {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <NativeMapCanvas
      region={REGION}
      tileSource={TILE_URL}
      size={{ width: 256, height: 256 }}
      camera={{ center: STATION, zoom: 16 }}
      markers={createMarkers(STATION, [])}
      lines={createLines([], [STATION, STATION])}
      {...props}
    />,
  );
  return screen.toJSON();
}

test.each([
  ['android', 'none'],
  ['ios', 'standard'],
])('%s uses mapType %s', (platform, expected) => {
  expect(renderCanvas(platform).props.mapType).toBe(expected);
});

test.each(['android', 'ios'])(
  'on %s the first child replaces the base map with local tiles',
  (platform) => {
    const [{ type, props }] = renderCanvas(platform).children;

    expect(type).toBe('UrlTile');
    expect(props).toEqual({
      urlTemplate: TILE_URL,
      tileSize: 512,
      maximumNativeZ: 18,
      shouldReplaceMapContent: true,
      zIndex: -1,
    });
  },
);

test.each(['android', 'ios'])(
  'on %s only a map with gestures pans and has zoom limits',
  (platform) => {
    expect(renderCanvas(platform).props).toMatchObject({
      scrollEnabled: false,
      zoomEnabled: false,
    });
    expect(renderCanvas(platform, { gestures: { minZoom: 14, maxZoom: 19 } }).props).toMatchObject({
      scrollEnabled: true,
      minZoomLevel: 14,
      maxZoomLevel: 19,
    });
  },
);

test('a viewport of one tile spans the longitude of one tile', () => {
  expect(renderCanvas('ios').props.initialRegion.longitudeDelta).toBeCloseTo(360 / 2 ** 16, 9);
});
