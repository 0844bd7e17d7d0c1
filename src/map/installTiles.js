import { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Unzip } from 'fflate';

const CHUNK_BYTES = 16 * 1024;
// The file system calls are synchronous, so the unpacking pauses this often to let the UI run.
const TIME_SLICE_MS = 8;
// Small files take whole disk blocks, and the app's records need free disk space too.
const STORAGE_PER_ARCHIVE_BYTE = 2;

function concatBytes(head, tail) {
  const bytes = new Uint8Array(head.length + tail.length);
  bytes.set(head);
  bytes.set(tail, head.length);
  return bytes;
}

/** Yields each `{name, bytes}` of a zip file while it holds only one chunk in memory. */
function* readArchive(archiveFile) {
  const completeEntries = [];
  const unzip = new Unzip((entry) => {
    let bytes = new Uint8Array();
    entry.ondata = (error, part, isFinal) => {
      if (error) throw error;
      bytes = concatBytes(bytes, part);
      if (isFinal) completeEntries.push({ name: entry.name, bytes });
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
  for (const { name, bytes } of readArchive(archiveFile)) {
    const file = new File(directory, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes); // On iOS, a failed append raises an exception that JavaScript cannot catch.
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    }
  }
}

function checkStorage(archiveFile) {
  const requiredBytes = archiveFile.size * STORAGE_PER_ARCHIVE_BYTE;
  if ((Paths.availableDiskSpace ?? Infinity) < requiredBytes) {
    const error = new Error(`availableDiskSpace is below requiredBytes=${requiredBytes}`);
    throw Object.assign(error, { isStorageFull: true });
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
    const archiveFile = new File(asset.localUri);
    checkStorage(archiveFile);
    try {
      await unpackArchive(archiveFile, directory);
      completionMarker.create();
    } catch (error) {
      if (allVersions.exists) allVersions.delete();
      throw error;
    }
  }
  return directory.uri.replace(/\/?$/, '/{z}/{x}/{y}.png');
}
