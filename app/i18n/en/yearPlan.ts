import type { Translation } from '../translationTypes';
import type { yearPlan as source } from '../tr/yearPlan';

export const yearPlan: Translation<typeof source> = {};
