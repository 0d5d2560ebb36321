import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { setCurrentSalary } from './currentSalary';

/** Sets 80,000 TRY on 2027-01-10 and returns the resulting net amounts by date. */
function setSalary(entries) {
  const result = setCurrentSalary(entries, { id: 'new', netKurus: 8_000_000, today: '2027-01-10' });
  return result.map(({ effectiveDate, netKurus }) => [effectiveDate, netKurus]).sort();
}

test('adds an entry on the first of the month after an older one', () => {
  expect(setSalary([createSalaryEntry('2026-07-01', 6_000_000)])).toEqual([
    ['2026-07-01', 6_000_000],
    ['2027-01-01', 8_000_000],
  ]);
});

test('replaces the entry on the first of the month', () => {
  expect(setSalary([createSalaryEntry('2027-01-01', 7_000_000)])).toEqual([
    ['2027-01-01', 8_000_000],
  ]);
});

test('replaces a later entry of this month that is in effect', () => {
  const entries = [
    createSalaryEntry('2027-01-01', 7_000_000),
    createSalaryEntry('2027-01-05', 7_500_000),
  ];
  expect(setSalary(entries)).toEqual([
    ['2027-01-01', 7_000_000],
    ['2027-01-05', 8_000_000],
  ]);
});

test('keeps a future entry', () => {
  expect(setSalary([createSalaryEntry('2027-01-20', 9_000_000)])).toEqual([
    ['2027-01-01', 8_000_000],
    ['2027-01-20', 9_000_000],
  ]);
});

test('adds no entry for an unchanged amount', () => {
  expect(setSalary([createSalaryEntry('2026-07-01', 8_000_000)])).toEqual([
    ['2026-07-01', 8_000_000],
  ]);
});
