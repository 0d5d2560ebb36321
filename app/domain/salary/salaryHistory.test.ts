import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { findSalaryInEffect } from './salaryEntry';
import { divideSalaryByPrices, listSalaryChanges, upsertSalaryEntry } from './salaryHistory';

const older = createSalaryEntry('2026-01-01', 4_000_000);
const newer = createSalaryEntry('2026-03-20', 5_000_000);

describe('findSalaryInEffect', () => {
  it.each([
    ['2025-12-31', null],
    ['2026-03-19', older],
    ['2026-03-20', newer],
  ])('finds the entry of %s', (date, expected) => {
    expect(findSalaryInEffect([newer, older], date)).toBe(expected);
  });
});

describe('upsertSalaryEntry', () => {
  it('replaces the entry with the same id', () => {
    const moved = { ...older, effectiveDate: '2025-06-01' };
    expect(upsertSalaryEntry([older, newer], moved)).toEqual([newer, moved]);
  });

  it('replaces another entry on the same date', () => {
    const replacement = { ...older, id: 'other' };
    expect(upsertSalaryEntry([older], replacement)).toEqual([replacement]);
  });
});

describe('listSalaryChanges', () => {
  it('lists the latest entry first, with its raise in percent', () => {
    expect(listSalaryChanges([newer, older])).toEqual([
      { entry: newer, previousEntry: older, changePercent: 25 },
      { entry: older, previousEntry: null, changePercent: null },
    ]);
  });

  it('gives a pay cut a negative change', () => {
    const cut = createSalaryEntry('2026-06-01', 4_500_000);
    expect(listSalaryChanges([newer, cut])[0].changePercent).toBe(-10);
  });
});

describe('divideSalaryByPrices', () => {
  const prices = ['2025-12', '2026-01', '2026-02', '2026-03'].map((month) => ({
    month,
    value: 1000,
  }));

  it('uses the salary at the end of each month, from the first entry', () => {
    expect(divideSalaryByPrices([newer, older], prices, '2026-12-01')).toEqual([
      { month: '2026-01', value: 4000 },
      { month: '2026-02', value: 4000 },
      { month: '2026-03', value: 5000 },
    ]);
  });

  it('ignores an entry that starts later in the current month', () => {
    expect(divideSalaryByPrices([newer, older], prices, '2026-03-19').at(-1).value).toBe(4000);
  });
});
