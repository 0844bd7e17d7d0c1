import sharp from 'sharp';
import { TILE_SIZE, unprojectPoint } from '../../src/map/mercator.mjs';
import { PIXEL_RATIO } from './mapRenderer.mjs';
import { LAND_COLOR } from './mapStyle.mjs';
import { getTileRange, splitTileRange } from './tileRanges.mjs';

export const TILE_PIXELS = TILE_SIZE * PIXEL_RATIO;

const METATILE_SIZE = 8;
// The buffer around a metatile, in points, lets a label continue in the next one.
const LABEL_BUFFER = 128;
// Empty tiles fill the screen beyond the region, where the phone would show a light background.
const MARGIN_TILE_COUNT = 3;
const PNG_OPTIONS = { palette: true, quality: 80, dither: 0, effort: 4, compressionLevel: 9 };

const getTilePath = (zoom, { x, y }) => `${zoom}/${x}/${y}.png`;

async function renderMetatile(renderView, zoom, metatile) {
  const center = {
    x: (metatile.x + metatile.width / 2) * TILE_SIZE,
    y: (metatile.y + metatile.height / 2) * TILE_SIZE,
  };
  const image = await renderView({
    center: unprojectPoint(center, zoom),
    zoom,
    width: metatile.width * TILE_SIZE + 2 * LABEL_BUFFER,
    height: metatile.height * TILE_SIZE + 2 * LABEL_BUFFER,
  });
  const pixels = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const getOffset = (tileIndex) => tileIndex * TILE_PIXELS + LABEL_BUFFER * PIXEL_RATIO;

  return Promise.all(
    splitTileRange(metatile, 1).map(async (tile) => {
      const [left, top] = [tile.x - metatile.x, tile.y - metatile.y].map(getOffset);
      const png = sharp(pixels.data, { raw: pixels.info })
        .extract({ left, top, width: TILE_PIXELS, height: TILE_PIXELS })
        .png(PNG_OPTIONS);
      return [getTilePath(zoom, tile), await png.toBuffer()];
    }),
  );
}

/** Returns the PNG files of one zoom level by their path in the archive. */
export async function renderZoom(renderView, bounds, zoom) {
  const create = { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3, background: LAND_COLOR };
  const emptyTile = await sharp({ create }).png(PNG_OPTIONS).toBuffer();
  const allTiles = splitTileRange(getTileRange(bounds, zoom, MARGIN_TILE_COUNT), 1);
  const entries = allTiles.map((tile) => [getTilePath(zoom, tile), emptyTile]);

  const metatiles = splitTileRange(getTileRange(bounds, zoom), METATILE_SIZE);
  for (const [index, metatile] of metatiles.entries()) {
    process.stderr.write(`\rRendering zoom ${zoom}: block ${index + 1} of ${metatiles.length}`);
    entries.push(...(await renderMetatile(renderView, zoom, metatile)));
  }
  process.stderr.write('\n');
  return Object.fromEntries(entries);
}
