import { getNoticeWeeks, measureService } from './severance';

test.each([
  ['2018-03-15', '2026-09-30', { years: 8, months: 6, days: 15 }],
  ['2026-01-10', '2026-01-10', { years: 0, months: 0, days: 0 }],
  ['2026-01-10', '2027-01-09', { years: 0, months: 11, days: 30 }],
  ['2024-02-29', '2025-02-28', { years: 1, months: 0, days: 0 }],
  ['2026-01-31', '2026-03-01', { years: 0, months: 1, days: 1 }],
])('the service from %s to %s is %j', (hireDate, terminationDate, expected) => {
  expect(measureService(hireDate, terminationDate)).toEqual(expected);
});

test.each([
  [0, 5, 30, 2],
  [0, 6, 0, 4],
  [1, 5, 30, 4],
  [1, 6, 0, 6],
  [3, 0, 0, 6],
  [3, 0, 1, 8],
])(
  '%i years, %i months and %i days give %i weeks of notice',
  (years, months, days, expectedWeeks) => {
    expect(getNoticeWeeks({ years, months, days })).toBe(expectedWeeks);
  },
);
