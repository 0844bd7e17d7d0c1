import { STATION } from '../../test/fixtures';
import { projectPoint } from './mercator.mjs';
import { PIN_SPACING, spreadPins } from './spreadPins';

const CAMERA = { center: STATION, zoom: 18 };
const SIZE = { width: 288, height: 150 };

test('ten pins on the start point end up apart from it and from each other', () => {
  const pins = Array.from({ length: 10 }, (_, id) => ({ id, point: STATION }));

  const markerPoints = spreadPins(pins, STATION, CAMERA, SIZE).map(
    ({ markerPoint }) => markerPoint,
  );

  const positions = [STATION, ...markerPoints].map((point) => projectPoint(point, CAMERA.zoom));
  const distances = positions.flatMap(({ x, y }, index) =>
    positions.slice(index + 1).map((other) => Math.hypot(other.x - x, other.y - y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(PIN_SPACING);
});

test('a pin that covers nothing stays on its place', () => {
  const [{ markerPoint }] = spreadPins([{ point: STATION }], null, CAMERA, SIZE);

  expect(markerPoint).toEqual({
    lat: expect.closeTo(STATION.lat, 7),
    lon: expect.closeTo(STATION.lon, 7),
  });
});
