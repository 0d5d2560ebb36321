import type { Translation } from '../translationTypes';
import type { calendarEvents as source } from '../tr/calendarEvents';

export const calendarEvents: Translation<typeof source> = {};
