import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { calculateMinimumWageHistory, calculateMinimumWageMultiple } from './minimumWageHistory';

const TODAY = '2027-01-10';

describe('calculateMinimumWageMultiple', () => {
  it('divides net by the net minimum wage of the date', () => {
    expect(calculateMinimumWageMultiple(7_304_220, TODAY)).toBe(2);
  });

  it('returns null for a date without a bundled minimum wage', () => {
    expect(calculateMinimumWageMultiple(7_304_220, '2028-01-01')).toBeNull();
  });
});

describe('calculateMinimumWageHistory', () => {
  const entries = [createSalaryEntry('2022-06-01', 850_680)];

  it('follows the minimum wage change of July 2022', () => {
    expect(calculateMinimumWageHistory(entries, '2022-07-15').multiples).toEqual([
      { month: '2022-06', value: 2 },
      { month: '2022-07', value: expect.closeTo(1.5466, 4) },
    ]);
  });

  it('gives the periods before the first entry no multiple', () => {
    const { periods } = calculateMinimumWageHistory(entries, '2022-06-15');
    expect(periods.map(({ multiple }) => multiple)).toEqual([2, null, null, null, null]);
  });

  it('starts in 2018 for an earlier entry', () => {
    const { multiples } = calculateMinimumWageHistory(
      [createSalaryEntry('2015-01-01', 300_000)],
      TODAY,
    );
    expect(multiples[0].month).toBe('2018-01');
  });

  it('ends with the bundled table', () => {
    expect(calculateMinimumWageHistory(entries, '2028-03-01').multiples.at(-1).month).toBe(
      '2027-12',
    );
  });

  it('returns the salary that restores the highest multiple', () => {
    expect(calculateMinimumWageHistory(entries, TODAY).peakSalary).toEqual({
      month: '2022-06',
      netKurus: 7_304_220,
    });
  });

  it('returns no such salary for a minimum wage that is typed without its kuruş', () => {
    const wages = [
      createSalaryEntry('2026-01-01', 2_807_550),
      createSalaryEntry('2027-01-01', 3_652_100),
    ];
    expect(calculateMinimumWageHistory(wages, TODAY).peakSalary).toBeNull();
  });

  it('returns no such salary when the multiple is at its highest', () => {
    const raised = [...entries, createSalaryEntry('2027-01-01', 9_000_000)];
    expect(calculateMinimumWageHistory(raised, TODAY).peakSalary).toBeNull();
  });
});
