import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { zipSync } from 'fflate';
import { installTiles } from './installTiles';

// The second tile spans several chunks of the stream.
const TILES = {
  '15/1/1.png': Uint8Array.of(1, 2, 3),
  '15/1/2.png': Uint8Array.from({ length: 40_000 }, (_, index) => index % 251),
};

const getTileFile = (tileVersion, path) => new File(Paths.document, 'tiles', tileVersion, path);

function bundleArchive(bytes) {
  const file = new File(Paths.cache, 'tiles.zip');
  file.create({ overwrite: true });
  file.write(bytes);
  const downloadAsync = jest.fn(async () => ({ localUri: file.uri }));
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });
  return downloadAsync;
}

const ARCHIVE = zipSync(TILES, { level: 0 });

jest.mock('../../assets/region/tiles.zip', () => 1);

beforeEach(() => {
  jest.useRealTimers();
  const directory = new Directory(Paths.document, 'tiles');
  if (directory.exists) directory.delete();
  bundleArchive(ARCHIVE);
});

test('the URL template leads to the unpacked bytes', async () => {
  const template = await installTiles('v1');

  for (const [path, expected] of Object.entries(TILES)) {
    expect(new File(template.replace('{z}/{x}/{y}.png', path)).bytesSync()).toEqual(expected);
  }
});

test('a tile version is unpacked once', async () => {
  await installTiles('v1');
  const downloadAsync = bundleArchive(ARCHIVE);

  await installTiles('v1');

  expect(downloadAsync).not.toHaveBeenCalled();
});

test('a new tile version removes the previous one', async () => {
  await installTiles('v1');

  await installTiles('v2');

  expect(['v1', 'v2'].map((version) => getTileFile(version, '15/1/1.png').exists)).toEqual([
    false,
    true,
  ]);
});

test('an interrupted unpacking is repeated', async () => {
  bundleArchive(ARCHIVE.slice(0, 20_000));
  await expect(installTiles('v1')).rejects.toThrow();
  bundleArchive(ARCHIVE);

  await installTiles('v1');

  expect(getTileFile('v1', '15/1/2.png').size).toBe(40_000);
});

test('a failed unpacking releases its storage', async () => {
  bundleArchive(ARCHIVE.slice(0, 20_000));

  await expect(installTiles('v1')).rejects.toThrow();

  expect(getTileFile('v1', '15/1/1.png').exists).toBe(false);
});

test('unpacking does not start when it would fill the storage', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValueOnce(ARCHIVE.length);

  await expect(installTiles('v1')).rejects.toMatchObject({ isStorageFull: true });
});
