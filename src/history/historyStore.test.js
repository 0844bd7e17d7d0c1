import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEntry } from '../../test/fixtures';
import { createHistoryStore } from './historyStore';

const launchStore = async () => (await createHistoryStore()).getState();

test('the 51st entry drops the oldest', async () => {
  const { addEntry } = await launchStore();
  const added = [];
  for (let index = 0; index < 51; index += 1) {
    added.unshift(createEntry());
    await addEntry(added[0]);
    jest.advanceTimersByTime(1000);
  }

  expect((await launchStore()).entries).toEqual(added.slice(0, 50));
});

test('an entry that fails to save drops no stored entry', async () => {
  const { addEntry } = await launchStore();
  for (let index = 0; index < 50; index += 1) await addEntry(createEntry());
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await addEntry(createEntry());

  expect((await launchStore()).entries).toHaveLength(50);
});

test.each([
  '{"version":1,"da',
  '{"version":1,"data":{"results":7}}',
  'null',
  JSON.stringify({ data: createEntry({ timeZone: 'Europe/Helsink' }) }),
])('corrupt entry %# loses only itself', async (corruptText) => {
  const entry = createEntry();
  await (await launchStore()).addEntry(entry);

  await AsyncStorage.setItem('nearfoot/history/corrupt', corruptText);

  expect((await launchStore()).entries).toEqual([entry]);
});

test('clearing removes corrupt entries too, and no other record', async () => {
  await AsyncStorage.multiSet([
    ['nearfoot/history/corrupt', '{'],
    ['nearfoot/installId', '{}'],
  ]);

  await (await launchStore()).clearEntries();

  expect(await AsyncStorage.getAllKeys()).toEqual(['nearfoot/installId']);
});
