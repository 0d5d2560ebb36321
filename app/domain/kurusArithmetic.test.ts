import fc from 'fast-check';
import {
  calculatePercentChange,
  increaseByPercent,
  multiplyByPercent,
  multiplyByRatio,
} from './kurusArithmetic';

test('half a kuruş rounds up', () => {
  expect(multiplyByPercent(13_414_50, 1)).toBe(134_15);
});

test('a half that floating point puts below 0.5 rounds up', () => {
  // 5000 * 0.0029 is 14.499999999999998.
  expect(multiplyByPercent(50_00, 0.29)).toBe(15);
});

test('multiplyByRatio equals BigInt arithmetic when the product is not a safe integer', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 500_000_000_000 }),
      fc.integer({ min: 0, max: 5_000_000 }),
      fc.integer({ min: 3000, max: 100_000 }),
      (kurus, numerator, denominator) => {
        const expected =
          (2n * BigInt(kurus) * BigInt(numerator) + BigInt(denominator)) /
          (2n * BigInt(denominator));
        expect(multiplyByRatio(kurus, numerator, denominator)).toBe(Number(expected));
      },
    ),
    { seed: 5, numRuns: 2000 },
  );
});

test('a negative percent reduces an amount', () => {
  expect(increaseByPercent(10_000_00, -1.44)).toBe(9_856_00);
});

test('a percent change has two decimals', () => {
  expect(calculatePercentChange(47_000, 58_000)).toBe(23.4);
});
