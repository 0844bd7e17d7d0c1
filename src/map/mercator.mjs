/** The width of a map tile in points. */
export const TILE_SIZE = 256;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Converts coordinates to Web Mercator points at zoom. */
export function projectPoint({ lat, lon }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (0.5 + lon / 360) * worldSize, y: (0.5 - northing / (2 * Math.PI)) * worldSize };
}

export function unprojectPoint({ x, y }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const northing = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(northing)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}
