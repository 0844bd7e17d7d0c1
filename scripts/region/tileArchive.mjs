import { zipSync } from 'fflate';
import { getTileRange } from './tileRanges.mjs';

const MIN_ZOOM = 10;
const REQUIRED_ZOOM = 15;
const MAX_ZOOM = 18;
const MAX_ARCHIVE_BYTES = 50_000_000;
// These lower bounds tell, before it is rendered, that a zoom level cannot fit.
const MIN_ARCHIVE_BYTES_PER_REQUIRED_TILE = 20_000;
const MIN_GROWTH_PER_ZOOM = 2;
// PNG is compressed already, and a fixed time makes equal tiles give an equal archive.
const ZIP_OPTIONS = { level: 0, mtime: '2000-01-01T12:00' };

const createSizeError = (maxBytes) =>
  new Error(
    `the tiles up to zoom ${REQUIRED_ZOOM} do not fit in ${maxBytes / 1e6} MB; pass a smaller --bbox`,
  );

/** Throws when bounds have too many tiles for the archive. */
export function checkRegionSize(bounds) {
  const { width, height } = getTileRange(bounds, REQUIRED_ZOOM);
  if (width * height * MIN_ARCHIVE_BYTES_PER_REQUIRED_TILE > MAX_ARCHIVE_BYTES) {
    throw createSizeError(MAX_ARCHIVE_BYTES);
  }
}

/**
 * Renders zoom levels from the lowest up, while the archive stays within maxBytes.
 * @param {(zoom: number) => Promise<Record<string, Uint8Array>>} renderZoom
 */
export async function buildTileArchive(renderZoom, maxBytes = MAX_ARCHIVE_BYTES) {
  const tiles = {};
  let result = { maxZoom: MIN_ZOOM - 1 };
  for (let zoom = MIN_ZOOM; zoom <= MAX_ZOOM; zoom += 1) {
    const archive = zipSync(Object.assign(tiles, await renderZoom(zoom)), ZIP_OPTIONS);
    if (archive.length > maxBytes) break;
    result = { archive, minZoom: MIN_ZOOM, maxZoom: zoom };
    if (archive.length * MIN_GROWTH_PER_ZOOM > maxBytes) break;
  }
  if (result.maxZoom < REQUIRED_ZOOM) throw createSizeError(maxBytes);
  return result;
}
