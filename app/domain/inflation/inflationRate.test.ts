import { findFirstMissingMonth, findInflationPercent } from './inflationRate';

describe('findInflationPercent', () => {
  it.each([
    [1, 1.11],
    [12, 30.08],
  ])('returns the inflation of the %i months to November 2026', (monthCount, expected) => {
    expect(findInflationPercent('2026-11', monthCount)).toBe(expected);
  });

  it('returns null for a month that is not bundled', () => {
    expect(findInflationPercent('2099-12', 1)).toBeNull();
  });
});

describe('findFirstMissingMonth', () => {
  it('returns the next month once it has ended', () => {
    expect(findFirstMissingMonth('2026-11', '2027-01-01')).toBe('2026-12');
  });

  it('returns null while the next month is in progress', () => {
    expect(findFirstMissingMonth('2026-11', '2026-12-31')).toBeNull();
  });
});
