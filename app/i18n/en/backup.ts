import type { Translation } from '../translationTypes';
import type { backup as source } from '../tr/backup';

export const backup: Translation<typeof source> = {};
