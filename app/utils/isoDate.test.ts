import {
  addDays,
  addMonths,
  countFullYears,
  fromLocalDate,
  getWeekdayIndex,
  isIsoDate,
  shiftMonth,
  toDayIndex,
  toIstanbulDate,
  toIstanbulInstant,
  toLocalNoon,
} from './isoDate';

test.each([
  ['2027-03-08T20:59:59Z', '2027-03-08'],
  ['2027-03-08T21:00:00Z', '2027-03-09'],
  ['2027-03-08T21:30:00Z', '2027-03-09'],
])('%s is %s in Istanbul', (instant, expectedDate) => {
  expect(toIstanbulDate(new Date(instant))).toBe(expectedDate);
});

test.each(['2027-02-26', '2027-03-14'])('09:00 in Istanbul on %s is 06:00 UTC', (date) => {
  expect(toIstanbulInstant(date, 9).toISOString()).toBe(`${date}T06:00:00.000Z`);
});

test.each(['1969-12-31', '1974-01-06', '1978-06-29', '2027-03-14'])(
  '%s survives a date picker',
  (date) => {
    expect(fromLocalDate(toLocalNoon(date))).toBe(date);
  },
);

test('addDays crosses a daylight saving change', () => {
  expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-03-31', -1)).toBe('2027-02-28');
});

test('shiftMonth crosses a year backwards', () => {
  expect(shiftMonth('2027-01', -13)).toBe('2025-12');
});

test('the anniversary of 29 February is 28 February in a common year', () => {
  expect(countFullYears('2024-02-29', '2025-02-28')).toBe(1);
});

test.each([
  ['2027-01-11', 0],
  ['1969-12-28', 6],
])('%s has weekday index %i', (date, expectedIndex) => {
  expect(getWeekdayIndex(toDayIndex(date))).toBe(expectedIndex);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '10.01.2027'])(
  '%s is not an ISO date',
  (text) => {
    expect(isIsoDate(text)).toBe(false);
  },
);
