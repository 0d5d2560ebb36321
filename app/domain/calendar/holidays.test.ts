import { FIRST_HOLIDAY_YEAR, LAST_HOLIDAY_YEAR, RELIGIOUS_FESTIVALS } from '../../data/holidays';
import { SCHOOL_BREAKS } from '../../data/schoolBreaks';
import { countDaysBetween, getYear, toDayIndex } from '../../utils/isoDate';
import { getHolidayDay, getNextHoliday } from './holidays';

test.each([
  ['2027-01-10', 'ramadanFeast', '2027-03-09'],
  ['2027-03-10', 'ramadanFeast', '2027-03-09'],
  ['2027-04-24', 'labour', '2027-05-01'],
  ['2027-10-30', 'newYear', '2028-01-01'],
])('the next holiday on %s is %s from %s', (today, id, start) => {
  expect(getNextHoliday(today)).toMatchObject({ id, start });
});

test('there is no next holiday past the table', () => {
  expect(getNextHoliday('2036-01-02')).toBeNull();
});

test.each(['2008-05-01', '2016-07-15'])('%s precedes the introduction of its holiday', (date) => {
  expect(getHolidayDay(toDayIndex(date))).toBeUndefined();
});

describe.each(RELIGIOUS_FESTIVALS)('the table of $id', ({ firstDates }) => {
  test('has one lunar year between consecutive dates', () => {
    const gaps = firstDates
      .slice(1)
      .map((date, index) => countDaysBetween(firstDates[index], date));
    expect(gaps.filter((gap) => gap < 353 || gap > 356)).toEqual([]);
  });

  test('spans the bundled years', () => {
    expect([firstDates[0], firstDates.at(-1)].map(getYear)).toEqual([
      FIRST_HOLIDAY_YEAR,
      LAST_HOLIDAY_YEAR,
    ]);
  });
});

test('the school breaks are in order and do not overlap', () => {
  const dates = SCHOOL_BREAKS.flatMap(({ start, end }) => [start, end]);
  expect(dates).toEqual([...dates].sort());
});
