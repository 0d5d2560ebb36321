import type { Translation } from '../translationTypes';
import type { payments as source } from '../tr/payments';

export const payments: Translation<typeof source> = {};
