import type { Translation } from '../translationTypes';
import type { premium as source } from '../tr/premium';

export const premium: Translation<typeof source> = {};
