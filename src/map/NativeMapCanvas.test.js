import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { REGION, STATION } from '../../test/fixtures';
import { START_IMAGE } from './markerImages';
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

test.each(['android', 'ios'])('on %s a map without gestures is fixed', (platform) => {
  expect(renderCanvas(platform).props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test.each([
  ['android', 14, 19],
  ['ios', 13, 18],
])('on %s zooms 14 to 19 are the levels %d to %d', (platform, minZoomLevel, maxZoomLevel) => {
  const { props } = renderCanvas(platform, { gestures: { minZoom: 14, maxZoom: 19 } });

  expect(props).toMatchObject({ scrollEnabled: true, minZoomLevel, maxZoomLevel });
});

test('a marker is an image prop on Android', () => {
  expect(renderCanvas('android').children[1]).toMatchObject({
    props: { image: START_IMAGE },
    children: null,
  });
});

test('a marker is a child image on iOS', () => {
  expect(renderCanvas('ios').children[1].children).toMatchObject([
    { props: { source: START_IMAGE } },
  ]);
});

test('a viewport of one tile spans the longitude of one tile', () => {
  expect(renderCanvas('ios').props.initialRegion.longitudeDelta).toBeCloseTo(360 / 2 ** 16, 9);
});
