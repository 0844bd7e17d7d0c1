import { z } from 'zod';
import { filtersSchema } from '../search/filters';
import { formatTime } from '../ui/time';

const instant = z.iso.datetime({ offset: true });

const placeSchema = z.looseObject({
  placeId: z.string(),
  name: z.string(),
  subcategory: z.string(),
  lat: z.number(),
  lon: z.number(),
  rating: z.number().nullable(),
  ratingCount: z.number().nullable(),
  distanceM: z.number(),
  walkMin: z.number(),
  routePolyline: z.string().nullable(),
  isOpenNow: z.boolean().nullable(),
  closesAt: instant.nullable(),
  opensAt: instant.nullable(),
  weeklyHours: z
    .array(z.object({ day: z.number(), open: z.string(), close: z.string() }))
    .nullable(),
});

/** Checks the fields whose corruption would break a screen. */
export const historyEntrySchema = z.looseObject({
  request: z.looseObject({
    ...filtersSchema.shape,
    id: z.string(),
    startLat: z.number(),
    startLon: z.number(),
    startLabel: z.string(),
    createdAt: instant,
  }),
  results: z.array(placeSchema).max(10),
  fetchedAt: instant,
  timeZone: z.string().refine((timeZone) => formatTime(0, timeZone)), // An unknown zone throws.
});

/** @param {import('../api/schema').components['schemas']['SearchResponse']} response */
export function createHistoryEntry(request, response) {
  const { results, fetchedAt, timeZone, excludedCounts } = response;
  return {
    request,
    results,
    status: results.length > 0 ? 'ok' : 'empty',
    fetchedAt,
    timeZone,
    excludedCounts,
  };
}
