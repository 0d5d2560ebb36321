import type { Clock } from './Clock';

export const deviceClock: Clock = { getNow: () => new Date() };
