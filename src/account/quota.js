import { z } from 'zod';

export const FREE_SEARCH_COUNT = 5;
export const MONTHLY_SEARCH_COUNT = 30;
export const PACK_SEARCH_COUNT = 20;

export const quotaSchema = z.object({
  freeLeft: z.int(),
  monthlyLeft: z.int(),
  packLeft: z.int(),
  subActive: z.boolean(),
  periodEnd: z.iso.datetime({ offset: true }).nullable(),
});

export const countSearchesLeft = (quota) => quota.freeLeft + quota.monthlyLeft + quota.packLeft;

export const canBuyPack = (quota) => Boolean(quota?.subActive) && quota.monthlyLeft === 0;
