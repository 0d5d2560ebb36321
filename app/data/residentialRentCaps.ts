import type { DateRange } from '../utils/isoDate';

/** Limits the increase of a home's rent when the renewal date is inside the range. */
export interface ResidentialRentCap extends DateRange {
  percent: number;
}

/** Source: the provisional articles of the Code of Obligations (Law 6098), in the Official Gazette. */
export const RESIDENTIAL_RENT_CAPS: readonly ResidentialRentCap[] = [
  { start: '2022-06-11', end: '2024-07-01', percent: 25 },
];
