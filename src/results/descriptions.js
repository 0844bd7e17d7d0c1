import { CATEGORIES } from '../search/categories';
import { capitalizeText, formatCount } from '../ui/format';

const FULL_LIST_LENGTH = 10;

const EXCLUSIONS = {
  closed: {
    icon: 'moon-outline',
    present: ['is closed', 'are closed'],
    past: ['was closed', 'were closed'],
  },
  belowMinOpen: {
    icon: 'hourglass-outline',
    present: ['closes too soon', 'close too soon'],
    past: ['closed too soon'],
  },
  hoursUnknown: {
    icon: 'help-circle-outline',
    present: ['has unknown hours', 'have unknown hours'],
    past: ['had unknown hours'],
  },
  belowMinRating: {
    icon: 'star-half-outline',
    present: ['is rated lower', 'are rated lower'],
    past: ['was rated lower', 'were rated lower'],
  },
  unrated: {
    icon: 'star-outline',
    present: ['has no rating', 'have no rating'],
    past: ['had no rating'],
  },
};

/** A full list is titled by its real range, because a longer walk would return the same places. */
export function describeResults({ request, results }) {
  const { singular, plural } = CATEGORIES[request.placeType];
  const start = request.startSource === 'gps' ? 'your location' : request.startLabel;
  if (results.length < FULL_LIST_LENGTH) {
    const subject =
      results.length === 0 ? capitalizeText(plural) : formatCount(results.length, singular, plural);
    return { title: `${subject} within ${request.maxWalkMin} min`, subtitle: `From ${start}` };
  }
  const range = [...new Set([results[0].walkMin, results.at(-1).walkMin])].join('–');
  return { title: `${FULL_LIST_LENGTH} nearest ${plural}`, subtitle: `${range} min from ${start}` };
}

/** Returns `{icon, text}` for each reason why a filter removed places. */
export function listExclusions(excludedCounts, isPast) {
  return Object.entries(EXCLUSIONS)
    .filter(([reason]) => excludedCounts?.[reason] > 0)
    .map(([reason, { icon, present, past }]) => {
      const [singular, plural = singular] = isPast ? past : present;
      return { icon, text: formatCount(excludedCounts[reason], singular, plural) };
    });
}

export function describePlaceType({ subcategory }) {
  return CATEGORIES[subcategory]?.label ?? capitalizeText(subcategory.replaceAll('_', ' '));
}

export const getEstimatePrefix = ({ walkSource }) => (walkSource === 'estimate' ? 'about ' : '');
