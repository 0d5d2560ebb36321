import { findMinimumWage } from './minimumWage';

test.each([
  ['2023-06-30', 10_008_00],
  ['2023-07-01', 13_414_50],
])('the gross minimum wage on %s is %i kuruş', (date, expectedKurus) => {
  expect(findMinimumWage(date).grossKurus).toBe(expectedKurus);
});

test.each(['2017-12-31', '2099-01-01'])('%s is outside the table', (date) => {
  expect(findMinimumWage(date)).toBeNull();
});
