import { createStore } from 'zustand';
import {
  deleteRecord,
  listRecordKeys,
  readRecord,
  reportSaveFailure,
  writeRecord,
} from '../storage/records';
import { historyEntrySchema } from './historyEntry';

// Each entry is its own record, so a corrupt one loses only itself and no value grows large.
const KEY_PREFIX = 'history/';
const MAX_ENTRY_COUNT = 50;

const getRecordKey = (entry) => KEY_PREFIX + entry.request.id;
const deleteRecords = (keys) => Promise.all(keys.map(deleteRecord));

// The server's clock decides, because the phone's can change. It has whole minutes only.
const compareNewestFirst = (left, right) =>
  Date.parse(right.fetchedAt) - Date.parse(left.fetchedAt) ||
  Date.parse(right.request.createdAt) - Date.parse(left.request.createdAt);

export async function createHistoryStore() {
  const keys = await listRecordKeys(KEY_PREFIX);
  const records = await Promise.all(
    keys.map((key) => readRecord(key, historyEntrySchema).catch(() => null)),
  );

  return createStore((set, get) => ({
    entries: records.filter(Boolean).sort(compareNewestFirst),

    async addEntry(entry) {
      const entries = [entry, ...get().entries];
      const droppedEntries = entries.splice(MAX_ENTRY_COUNT);
      set({ entries });
      await writeRecord(getRecordKey(entry), entry)
        .then(() => deleteRecords(droppedEntries.map(getRecordKey)))
        .catch(reportSaveFailure);
    },

    async deleteEntry(entry) {
      set({ entries: get().entries.filter((other) => other !== entry) });
      await deleteRecord(getRecordKey(entry)).catch(reportSaveFailure);
    },

    async clearEntries() {
      set({ entries: [] });
      await listRecordKeys(KEY_PREFIX).then(deleteRecords).catch(reportSaveFailure);
    },
  }));
}
