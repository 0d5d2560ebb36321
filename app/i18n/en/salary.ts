import type { Translation } from '../translationTypes';
import type { salary as source } from '../tr/salary';

export const salary: Translation<typeof source> = {};
