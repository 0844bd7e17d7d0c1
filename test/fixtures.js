import { randomUUID } from 'node:crypto';
import { DEFAULT_FILTERS } from '../src/search/filters';

/** Wednesday 17:32 in Helsinki. */
export const SEARCH_TIME = { fetchedAt: '2027-01-13T15:32:00Z', timeZone: 'Europe/Helsinki' };

export const REGION = {
  name: 'Central Helsinki',
  bounds: { west: 24.93, south: 60.16, east: 24.96, north: 60.18 },
  minZoom: 10,
  maxZoom: 18,
  tilePixels: 512,
  tileVersion: 'v1',
};

export const STATION = {
  label: 'Central Railway Station',
  secondaryLabel: 'Train station · Kaivokatu 1',
  featureType: 'station',
  lat: 60.1713,
  lon: 24.9415,
};

export const createFix = (overrides) => ({
  lat: 60.167,
  lon: 24.946,
  accuracyM: 20,
  fixedAt: Date.now(),
  ...overrides,
});

export const createQuota = (overrides) => ({
  freeLeft: 5,
  monthlyLeft: 0,
  packLeft: 0,
  subActive: false,
  periodEnd: null,
  ...overrides,
});

export const createSubscribedQuota = (monthlyLeft) =>
  createQuota({ freeLeft: 0, monthlyLeft, subActive: true, periodEnd: '2027-02-09T12:00:00Z' });

export const createPlace = (overrides) => ({
  placeId: 'node/1',
  name: 'Aalto',
  category: 'cafe',
  subcategory: 'cafe',
  lat: 60.168,
  lon: 24.943,
  address: null,
  rating: null,
  ratingCount: null,
  distanceM: 400,
  walkMin: 5,
  walkSource: 'route',
  routePolyline: null,
  isOpenNow: true,
  isOpenOnArrival: true,
  isAlwaysOpen: false,
  closesAt: '2027-01-13T22:00:00+02:00',
  opensAt: null,
  weeklyHours: [{ day: 3, open: '09:00', close: '22:00' }],
  ...overrides,
});

export const createEntry = ({ request, ...overrides } = {}) => ({
  request: {
    ...DEFAULT_FILTERS,
    id: randomUUID(),
    startLat: STATION.lat,
    startLon: STATION.lon,
    startLabel: STATION.label,
    startSource: 'typed',
    createdAt: new Date().toISOString(),
    ...request,
  },
  results: [createPlace()],
  status: 'ok',
  excludedCounts: null,
  ...SEARCH_TIME,
  ...overrides,
});

export const createHttpError = (status, data, headers = {}) =>
  Object.assign(new Error(`status=${status}`), { response: { status, data, headers } });
