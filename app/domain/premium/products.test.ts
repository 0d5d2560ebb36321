import { calculateYearlySavingPercent } from './products';

const MONTHLY = { kind: 'monthly', price: 50 };

test('the yearly saving is rounded down', () => {
  expect(calculateYearlySavingPercent([MONTHLY, { kind: 'yearly', price: 350 }])).toBe(41);
});

test('a yearly plan that costs 12 monthly payments has no saving', () => {
  expect(calculateYearlySavingPercent([MONTHLY, { kind: 'yearly', price: 600 }])).toBeNull();
});

test('there is no saving without a monthly plan to compare with', () => {
  expect(calculateYearlySavingPercent([{ kind: 'yearly', price: 350 }])).toBeNull();
});
