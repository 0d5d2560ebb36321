import type { Translation } from '../translationTypes';
import type { optimizer as source } from '../tr/optimizer';

export const optimizer: Translation<typeof source> = {};
