import { buildTileArchive, checkRegionSize } from './tileArchive.mjs';

const MAX_BYTES = 1_000_000;

/** Each zoom level is four times as large as the one below. */
const createRenderer = (bytesAtZoom15) =>
  jest.fn(async (zoom) => ({ [zoom]: new Uint8Array(bytesAtZoom15 * 4 ** (zoom - 15)) }));

test('the top zoom is the highest that fits', async () => {
  const { maxZoom, archive } = await buildTileArchive(createRenderer(81_920), MAX_BYTES);

  expect(maxZoom).toBe(16);
  expect(archive.length).toBeLessThan(MAX_BYTES);
});

test('an archive that cannot hold zoom 15 asks for a smaller --bbox', async () => {
  await expect(buildTileArchive(createRenderer(1_024_000), MAX_BYTES)).rejects.toThrow('--bbox');
});

test('a far too large region is rejected by its bounds alone', () => {
  expect(() => checkRegionSize({ west: 20, south: 60, east: 21, north: 61 })).toThrow('--bbox');
});
