/** A percent has at most three decimals, as in the 0.759% stamp duty. */
const UNITS_PER_PERCENT = 1000;

/**
 * Returns `kurus × numerator ÷ denominator`, rounded half up. All three are non-negative integers.
 * Dividing first keeps every intermediate value a safe integer, so the result is exact.
 */
export function multiplyByRatio(kurus: number, numerator: number, denominator: number): number {
  const remainder = kurus % denominator;
  const quotient = (kurus - remainder) / denominator;
  return (
    quotient * numerator + Math.floor((2 * remainder * numerator + denominator) / (2 * denominator))
  );
}

/** Returns `percent` of `kurus`, rounded half up. */
export function multiplyByPercent(kurus: number, percent: number): number {
  return multiplyByRatio(kurus, Math.round(percent * UNITS_PER_PERCENT), 100 * UNITS_PER_PERCENT);
}

/** A negative `percent` reduces `kurus`. */
export function increaseByPercent(kurus: number, percent: number): number {
  return multiplyByPercent(kurus, 100 + percent);
}

/** Returns the change from `before` to `after` in percent, to two decimals as TÜİK publishes it. */
export function calculatePercentChange(before: number, after: number): number {
  return (Math.round((after * 10_000) / before) - 10_000) / 100;
}
