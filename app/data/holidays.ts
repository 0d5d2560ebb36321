import type { IsoDate } from '../utils/isoDate';

// Sources: Law 2429 on National and General Holidays; the Presidency of Religious Affairs (Diyanet).

export const FIRST_HOLIDAY_YEAR = 2005;
export const LAST_HOLIDAY_YEAR = 2035;

export type HolidayId =
  | 'newYear'
  | 'nationalSovereignty'
  | 'labour'
  | 'youthAndSports'
  | 'democracy'
  | 'victory'
  | 'republic'
  | 'ramadanFeast'
  | 'sacrificeFeast';

interface FixedHoliday {
  id: HolidayId;
  month: number;
  day: number;
  firstYear?: number;
  hasEve?: boolean;
}

export const FIXED_HOLIDAYS: readonly FixedHoliday[] = [
  { id: 'newYear', month: 1, day: 1 },
  { id: 'nationalSovereignty', month: 4, day: 23 },
  { id: 'labour', month: 5, day: 1, firstYear: 2009 },
  { id: 'youthAndSports', month: 5, day: 19 },
  { id: 'democracy', month: 7, day: 15, firstYear: 2017 },
  { id: 'victory', month: 8, day: 30 },
  { id: 'republic', month: 10, day: 29, hasEve: true },
];

/** Every festival has a half-day eve on the day before each of its `firstDates`. */
interface ReligiousFestival {
  id: HolidayId;
  dayCount: number;
  firstDates: readonly IsoDate[];
}

export const RELIGIOUS_FESTIVALS: readonly ReligiousFestival[] = [
  {
    id: 'ramadanFeast',
    dayCount: 3,
    firstDates: [
      '2005-11-03',
      '2006-10-23',
      '2007-10-12',
      '2008-09-30',
      '2009-09-20',
      '2010-09-09',
      '2011-08-30',
      '2012-08-19',
      '2013-08-08',
      '2014-07-28',
      '2015-07-17',
      '2016-07-05',
      '2017-06-25',
      '2018-06-15',
      '2019-06-04',
      '2020-05-24',
      '2021-05-13',
      '2022-05-02',
      '2023-04-21',
      '2024-04-10',
      '2025-03-30',
      '2026-03-20',
      '2027-03-09',
      '2028-02-26',
      '2029-02-14',
      '2030-02-04',
      '2031-01-24',
      '2032-01-14',
      '2033-01-02',
      '2033-12-23',
      '2034-12-12',
      '2035-12-01',
    ],
  },
  {
    id: 'sacrificeFeast',
    dayCount: 4,
    firstDates: [
      '2005-01-20',
      '2006-01-10',
      '2006-12-31',
      '2007-12-20',
      '2008-12-08',
      '2009-11-27',
      '2010-11-16',
      '2011-11-06',
      '2012-10-25',
      '2013-10-15',
      '2014-10-04',
      '2015-09-24',
      '2016-09-12',
      '2017-09-01',
      '2018-08-21',
      '2019-08-11',
      '2020-07-31',
      '2021-07-20',
      '2022-07-09',
      '2023-06-28',
      '2024-06-16',
      '2025-06-06',
      '2026-05-27',
      '2027-05-16',
      '2028-05-05',
      '2029-04-24',
      '2030-04-13',
      '2031-04-02',
      '2032-03-22',
      '2033-03-11',
      '2034-03-01',
      '2035-02-18',
    ],
  },
];
