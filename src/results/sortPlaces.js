function getClosingRank({ isAlwaysOpen, closesAt, isOpenNow }) {
  if (isAlwaysOpen) return Number.MAX_SAFE_INTEGER;
  if (closesAt) return Date.parse(closesAt);
  return isOpenNow === null ? -1 : 0;
}

/** A higher rank comes first. */
export const SORT_ORDERS = {
  walkTime: { label: 'Walk time', getRank: (place) => -place.walkMin },
  rating: { label: 'Rating', getRank: (place) => place.rating ?? -1 },
  closingTime: { label: 'Closing time', getRank: getClosingRank },
};

/** Places of equal rank keep the server's order. */
export function sortPlaces(places, sortOrder) {
  const { getRank } = SORT_ORDERS[sortOrder];
  return [...places].sort((left, right) => getRank(right) - getRank(left));
}
