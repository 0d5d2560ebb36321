import type { Translation } from '../translationTypes';
import type { home as source } from '../tr/home';

export const home: Translation<typeof source> = {};
