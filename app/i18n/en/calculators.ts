import type { Translation } from '../translationTypes';
import type { calculators as source } from '../tr/calculators';

export const calculators: Translation<typeof source> = {};
