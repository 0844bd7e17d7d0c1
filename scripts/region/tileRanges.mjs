import { projectPoint, TILE_SIZE } from '../../src/map/mercator.mjs';

/** @typedef {{x: number, y: number, width: number, height: number}} TileRange */

/** @returns {TileRange} The tiles that cover bounds, and marginTileCount more on each side. */
export function getTileRange({ west, south, east, north }, zoom, marginTileCount = 0) {
  const northWest = projectPoint({ lat: north, lon: west }, zoom);
  const southEast = projectPoint({ lat: south, lon: east }, zoom);
  const x = Math.floor(northWest.x / TILE_SIZE) - marginTileCount;
  const y = Math.floor(northWest.y / TILE_SIZE) - marginTileCount;
  return {
    x,
    y,
    width: Math.ceil(southEast.x / TILE_SIZE) + marginTileCount - x,
    height: Math.ceil(southEast.y / TILE_SIZE) + marginTileCount - y,
  };
}

/** @returns {TileRange[]} Blocks of at most blockSize × blockSize tiles. */
export function splitTileRange(range, blockSize) {
  const blocks = [];
  for (let column = 0; column < range.width; column += blockSize) {
    for (let row = 0; row < range.height; row += blockSize) {
      blocks.push({
        x: range.x + column,
        y: range.y + row,
        width: Math.min(blockSize, range.width - column),
        height: Math.min(blockSize, range.height - row),
      });
    }
  }
  return blocks;
}
