import type { Translation } from '../translationTypes';
import type { letter as source } from '../tr/letter';

export const letter: Translation<typeof source> = {};
