import AsyncStorage from '@react-native-async-storage/async-storage';
import { showToast } from '../ui/toast';

// Each record is stored as {version, data}. A change to the shape of any data increments
// FORMAT_VERSION and converts the older versions in parseRecord.
const FORMAT_VERSION = 1;
const KEY_PREFIX = 'nearfoot/';

function parseRecord(text, schema) {
  try {
    return schema.parse(JSON.parse(text).data);
  } catch {
    return null;
  }
}

/**
 * Resolves to null for an absent or corrupt record. It rejects when the storage itself fails, so that
 * no caller overwrites a record that it could not read.
 */
export async function readRecord(key, schema) {
  return parseRecord(await AsyncStorage.getItem(KEY_PREFIX + key), schema);
}

export async function listRecordKeys(keyPrefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX + keyPrefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}

export function writeRecord(key, data) {
  return AsyncStorage.setItem(KEY_PREFIX + key, JSON.stringify({ version: FORMAT_VERSION, data }));
}

export function deleteRecord(key) {
  return AsyncStorage.removeItem(KEY_PREFIX + key);
}

export function reportSaveFailure() {
  showToast({ tone: 'danger', message: "Can't save on this phone. Free up some storage." });
}

/** Like writeRecord, but a failure shows a toast instead of rejecting. */
export function saveRecord(key, data) {
  return writeRecord(key, data).catch(reportSaveFailure);
}
