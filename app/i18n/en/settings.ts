import type { Translation } from '../translationTypes';
import type { settings as source } from '../tr/settings';

export const settings: Translation<typeof source> = {};
