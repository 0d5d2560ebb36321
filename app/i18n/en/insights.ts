import type { Translation } from '../translationTypes';
import type { insights as source } from '../tr/insights';

export const insights: Translation<typeof source> = {};
