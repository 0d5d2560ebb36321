import type { Translation } from '../translationTypes';
import type { story as source } from '../tr/story';

export const story: Translation<typeof source> = {};
