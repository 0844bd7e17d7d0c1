import { View } from 'react-native';
import {
  createFix,
  createPlace,
  createQuota,
  createSubscribedQuota,
  REGION,
  SEARCH_TIME,
  STATION,
} from './fixtures';

const createFakeApi = () => ({
  getQuota: jest.fn(async () => createQuota()),
  getRegion: jest.fn(async () => ({ name: REGION.name, categories: [] })),
  searchPlaces: jest.fn(async () => ({
    ...SEARCH_TIME,
    results: [createPlace()],
    excludedCounts: null,
    quota: createQuota({ freeLeft: 4 }),
  })),
  refundSearch: jest.fn(async () => createQuota()),
  creditPurchase: jest.fn(async () => createSubscribedQuota(30)),
});

const createFakeGeoService = () => ({
  suggestLocations: jest.fn(async () => [STATION]),
  findLabel: jest.fn(async () => 'Esplanadi'),
});

const createFakeBilling = () => ({
  getProducts: jest.fn(async () => [
    { kind: 'subscription', price: '€2.99' },
    { kind: 'pack20', price: '€1.99' },
  ]),
  purchase: jest.fn(async (kind) => ({ kind, storeTransactionId: 'transaction-1' })),
  restore: jest.fn(async () => []),
});

export const createFakeServices = () => ({
  api: createFakeApi(),
  geo: createFakeGeoService(),
  billing: createFakeBilling(),
  region: REGION,
  location: { getFix: jest.fn(async () => ({ fix: createFix() })), openSettings: jest.fn() },
  directions: { openWalk: jest.fn(async () => undefined) },
  installTiles: jest.fn(async () => 'file:///tiles/{z}/{x}/{y}.png'),
  MapCanvas: (props) => <View testID="map-canvas" {...props} />,
});

/** Makes the next call of mockFunction wait, and returns the function that resolves it. */
export function deferNextCall(mockFunction) {
  let resolveCall;
  mockFunction.mockReturnValueOnce(
    new Promise((resolve) => {
      resolveCall = resolve;
    }),
  );
  return resolveCall;
}
