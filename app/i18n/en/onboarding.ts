import type { Translation } from '../translationTypes';
import type { onboarding as source } from '../tr/onboarding';

export const onboarding: Translation<typeof source> = {};
