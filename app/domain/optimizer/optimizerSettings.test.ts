import { getDefaultBudgetDays } from './optimizerSettings';

test.each([
  [15.5, 15.5],
  [15.7, 15.5],
  [-3, 0.5],
  [75, 60],
  [null, 14],
])('a balance of %s gives a budget of %s', (remainingDays, expectedDays) => {
  expect(getDefaultBudgetDays(remainingDays)).toBe(expectedDays);
});
