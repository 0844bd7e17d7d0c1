export const CATEGORIES = {
  restaurant: {
    label: 'Restaurant',
    singular: 'restaurant',
    plural: 'restaurants',
    icon: 'restaurant',
  },
  cafe: { label: 'Café', singular: 'café', plural: 'cafés', icon: 'cafe' },
  bar: { label: 'Bar', singular: 'bar', plural: 'bars', icon: 'wine' },
  pharmacy: { label: 'Pharmacy', singular: 'pharmacy', plural: 'pharmacies', icon: 'medkit' },
  grocery: { label: 'Grocery', singular: 'grocery shop', plural: 'grocery shops', icon: 'cart' },
  fast_food: {
    label: 'Fast food',
    singular: 'fast food place',
    plural: 'fast food places',
    icon: 'fast-food',
  },
  bakery: { label: 'Bakery', singular: 'bakery', plural: 'bakeries', icon: 'storefront' },
  shop: { label: 'Shop', singular: 'shop', plural: 'shops', icon: 'bag-handle' },
  hotel: { label: 'Hotel', singular: 'hotel', plural: 'hotels', icon: 'bed' },
  museum: { label: 'Museum', singular: 'museum', plural: 'museums', icon: 'color-palette' },
  atm: { label: 'ATM', singular: 'ATM', plural: 'ATMs', icon: 'cash' },
  toilets: { label: 'Toilets', singular: 'toilet', plural: 'toilets', icon: 'male-female' },
};
