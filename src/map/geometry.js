import { projectPoint, TILE_SIZE, unprojectPoint } from './mercator.mjs';

const EARTH_CIRCUMFERENCE_M = 40_075_017;
// A clamped point stays this share of the region inside its border, so rounding cannot move it out.
const CLAMP_INSET = 0.01;

export function isInsideBounds({ lat, lon }, { west, south, east, north }) {
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function clampToBounds({ lat, lon }, { west, south, east, north }) {
  const clampValue = (value, minimum, maximum) => {
    const inset = (maximum - minimum) * CLAMP_INSET;
    return Math.min(Math.max(value, minimum + inset), maximum - inset);
  };
  return { lat: clampValue(lat, south, north), lon: clampValue(lon, west, east) };
}

export function getBoundsCenter({ west, south, east, north }) {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the zoom at which bounds are `width` points wide. */
export function getZoomForWidth({ west, east }, width) {
  return Math.log2((width / TILE_SIZE) * (360 / (east - west)));
}

/** The straight-line distance between two points of one region. */
export function measureDistanceM(from, to) {
  const [start, end] = [from, to].map((point) => projectPoint(point, 0));
  const metersPerPoint = (EARTH_CIRCUMFERENCE_M * Math.cos((from.lat * Math.PI) / 180)) / TILE_SIZE;
  return Math.hypot(end.x - start.x, end.y - start.y) * metersPerPoint;
}

/** Returns the closest `{center, zoom}` that shows every point inside the padded viewport. */
export function fitCamera(points, { width, height, padding, maxZoom }) {
  const projected = points.map((point) => projectPoint(point, 0));
  const [xs, ys] = [projected.map(({ x }) => x), projected.map(({ y }) => y)];
  const getSpan = (values) => Math.max(...values) - Math.min(...values);
  const getMiddle = (values) => (Math.max(...values) + Math.min(...values)) / 2;
  const getScale = (length, values) => Math.max(1, length - 2 * padding) / getSpan(values);

  const scale = Math.min(getScale(width, xs), getScale(height, ys), 2 ** maxZoom);
  const center = unprojectPoint({ x: getMiddle(xs), y: getMiddle(ys) }, 0);
  return { center, zoom: Math.log2(scale) };
}
