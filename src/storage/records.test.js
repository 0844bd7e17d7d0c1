import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeServices } from '../../test/fakeServices';
import storageVersion1 from '../../test/storageVersion1.json';
import { loadInstallId } from '../api/installId';
import { createStores } from '../createStores';

const getStoredData = (key) => storageVersion1[`nearfoot/${key}`].data;

test('storage of format version 1 opens whole', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storageVersion1).map(([key, record]) => [key, JSON.stringify(record)]),
  );
  const services = createFakeServices();

  const stores = await createStores(services);
  const actual = Object.assign({}, ...Object.values(stores).map((store) => store.getState()));
  await actual.refreshQuota();

  expect(actual).toMatchObject({
    filters: getStoredData('filters'),
    startPoint: getStoredData('startPoint'),
    recentPoints: getStoredData('recentStartPoints'),
    quota: getStoredData('quota'),
    pendingPurchases: getStoredData('pendingPurchases'),
    entries: [getStoredData('history/0b8f3c52-6f0e-4d0b-9d55-3f1f0c7a9e11')],
  });
  expect(await loadInstallId()).toBe(getStoredData('installId'));
  expect(services.api.refundSearch).toHaveBeenCalledWith(getStoredData('unconfirmedSearchIds')[0]);
});
