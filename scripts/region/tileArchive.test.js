import { REGION } from '../../test/fixtures';
import { buildTileArchive } from './tileArchive.mjs';

const MAX_BYTES = 1_000_000;

/** Each zoom level is four times as large as the one below. */
const createRenderer = (bytesAtZoom15) =>
  jest.fn(async (zoom) => ({ [zoom]: new Uint8Array(bytesAtZoom15 * 4 ** (zoom - 15)) }));

test('the top zoom is the highest that fits', async () => {
  const { maxZoom, archive } = await buildTileArchive(
    REGION.bounds,
    createRenderer(81_920),
    MAX_BYTES,
  );

  expect(maxZoom).toBe(16);
  expect(archive.length).toBeLessThan(MAX_BYTES);
});

test('an archive that cannot hold zoom 15 asks for a smaller --bbox', async () => {
  await expect(
    buildTileArchive(REGION.bounds, createRenderer(1_024_000), MAX_BYTES),
  ).rejects.toThrow('--bbox');
});

test('a far too large region stops before any rendering', async () => {
  const renderZoom = createRenderer(0);

  await expect(
    buildTileArchive({ west: 20, south: 60, east: 30, north: 70 }, renderZoom),
  ).rejects.toThrow('--bbox');
  expect(renderZoom).not.toHaveBeenCalled();
});
