import type { Translation } from '../translationTypes';
import type { leave as source } from '../tr/leave';

export const leave: Translation<typeof source> = {};
