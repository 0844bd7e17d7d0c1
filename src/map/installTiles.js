import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Unzip } from 'fflate';

const CHUNK_BYTES = 16 * 1024;
// The file system calls are synchronous, so the unpacking pauses this often to let the UI run.
const TIME_SLICE_MS = 8;

/** Yields each `{name, parts}` of a zip file while it holds only one chunk in memory. */
function* readArchive(archiveFile) {
  const completeEntries = [];
  const unzip = new Unzip((entry) => {
    const parts = [];
    entry.ondata = (error, part, isFinal) => {
      if (error) throw error;
      parts.push(part);
      if (isFinal) completeEntries.push({ name: entry.name, parts });
    };
    entry.start();
  });

  const handle = archiveFile.open(FileMode.ReadOnly);
  try {
    for (let remaining = archiveFile.size; remaining > 0; remaining -= CHUNK_BYTES) {
      unzip.push(handle.readBytes(Math.min(remaining, CHUNK_BYTES)), remaining <= CHUNK_BYTES);
      yield* completeEntries.splice(0);
    }
  } finally {
    handle.close();
  }
}

async function unpackArchive(archiveFile, directory) {
  let sliceStart = Date.now();
  for (const { name, parts } of readArchive(archiveFile)) {
    const file = new File(directory, name);
    file.create({ intermediates: true, overwrite: true });
    parts.forEach((part) => file.write(part.slice(), { append: true }));
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
  }
}

/** Unpacks the bundled tiles once per tileVersion, and resolves to their URL template. */
export async function installTiles(tileVersion) {
  const allVersions = new Directory(Paths.document, 'tiles');
  const directory = new Directory(allVersions, tileVersion);
  // The marker is written last, so an interrupted unpacking starts again.
  const completionMarker = new File(directory, 'complete');

  if (!completionMarker.exists) {
    if (allVersions.exists) allVersions.delete();
    const asset = await Asset.fromModule(require('../../assets/region/tiles.zip')).downloadAsync();
    await unpackArchive(new File(asset.localUri), directory);
    completionMarker.create();
  }
  return directory.uri.replace(/\/?$/, '/{z}/{x}/{y}.png');
}
