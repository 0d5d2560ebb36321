import type { IsoDate } from '../utils/isoDate';

// Source: Labour Law 4857.

/** Art. 53: the days credited at each anniversary from `firstServiceYear` on, in ascending order. */
export const SENIORITY_TIERS = [
  { firstServiceYear: 1, days: 14 },
  { firstServiceYear: 6, days: 20 },
  { firstServiceYear: 15, days: 26 },
] as const;

/** Art. 53: the minimum at `youngAge` or less and at `seniorAge` or more. */
export const AGE_MINIMUM = { youngAge: 18, seniorAge: 50, days: 20 } as const;

/** Art. 63: a 45-hour week over six days. */
export const HOURS_PER_WORKING_DAY = 7.5;

/** Additional art. 2: paid leave for marriage, adoption or the death of a close relative. */
export const FAMILY_EVENT_LEAVE_DAYS = 3;

/** Additional art. 2: paid leave when a spouse gives birth. */
export const PATERNITY_LEAVE: { days: number; effectiveDate: IsoDate; earlierDays: number } = {
  days: 10,
  effectiveDate: '2026-05-01',
  earlierDays: 5,
};
