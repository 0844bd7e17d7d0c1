import { Platform } from 'react-native';
import { MONTHLY_SEARCH_COUNT, PACK_SEARCH_COUNT } from './quota';

const STORE_NAME = Platform.OS === 'android' ? 'Google Play' : 'App Store';

export const CANCELLATION_TEXT = `Cancel any time in your ${STORE_NAME} subscriptions.`;

export const PRODUCTS = {
  subscription: {
    name: 'Nearfoot Plus',
    priceSuffix: ' / month',
    benefits: [`${MONTHLY_SEARCH_COUNT} searches every month`, 'Option to buy extra packs'],
    actionLabel: 'Subscribe',
    terms: `Renews monthly. Unused monthly searches don't carry over. ${CANCELLATION_TEXT}`,
  },
  pack20: {
    name: `${PACK_SEARCH_COUNT}-search pack`,
    priceSuffix: '',
    benefits: [`${PACK_SEARCH_COUNT} more searches right away`, 'They never expire'],
    actionLabel: `Buy ${PACK_SEARCH_COUNT}-search pack`,
    terms: 'A one-time purchase. Pack searches are used after your monthly ones.',
  },
};
