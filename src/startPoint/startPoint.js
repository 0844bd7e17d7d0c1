import { z } from 'zod';
import { isInsideBounds } from '../map/geometry';
import { MS_PER_MINUTE } from '../ui/time';

export const MAX_FIX_AGE_MS = 2 * MS_PER_MINUTE;

/** A typed or pinned start point. A GPS one is a Fix with a source and a label, and is never stored. */
export const chosenPointSchema = z.object({
  source: z.enum(['typed', 'map']),
  label: z.string(),
  secondaryLabel: z.string().optional(),
  featureType: z.string().optional(),
  lat: z.number(),
  lon: z.number(),
});

const FEATURE_ICONS = {
  station: 'train-outline',
  metro: 'subway-outline',
  stop: 'bus-outline',
  street: 'trail-sign-outline',
  address: 'home-outline',
  district: 'business-outline',
  park: 'leaf-outline',
  landmark: 'flag-outline',
  place: 'storefront-outline',
  coordinates: 'compass-outline',
};

export function getStartPointIcon({ source, featureType }) {
  return source === 'gps' ? 'navigate' : (FEATURE_ICONS[featureType] ?? 'location-outline');
}

/** Like location.getFix, with the further problem 'outsideRegion'. */
export async function getFixInRegion({ location, region }, options) {
  const result = await location.getFix(options);
  return result.fix && !isInsideBounds(result.fix, region.bounds)
    ? { problem: 'outsideRegion' }
    : result;
}
