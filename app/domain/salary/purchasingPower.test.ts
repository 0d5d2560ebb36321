import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createRateSnapshot } from '../../../test/FakeRateSource';
import { calculatePurchasingPower } from './purchasingPower';

const currentEntry = createSalaryEntry('2027-01-01', 7_250_000);

function calculateWith(overrides) {
  return calculatePurchasingPower({
    entries: [createSalaryEntry('2026-01-01', 5_800_000), currentEntry],
    measure: 'lira',
    today: '2027-01-10',
    snapshot: createRateSnapshot(),
    ...overrides,
  });
}

describe('in today’s lira', () => {
  it('scales a past salary by the price index', () => {
    // 58,000 × 142.33 ÷ 115.73
    expect(calculateWith({}).values[0]).toEqual({
      month: '2026-01',
      value: expect.closeTo(7_133_103, 0),
    });
  });

  it('leaves out a month without an index and ends with today’s salary', () => {
    expect(calculateWith({}).values.slice(-2)).toEqual([
      { month: '2026-11', value: 5_800_000 },
      { month: '2027-01', value: 7_250_000 },
    ]);
  });

  it('raises past values by a typed inflation', () => {
    expect(calculateWith({ unbundledInflationPercent: 5 }).values.at(-2).value).toBeCloseTo(
      6_090_000,
    );
  });

  it('ends in the current month when the table goes further', () => {
    expect(calculateWith({ today: '2026-03-05' }).values.at(-1)).toEqual({
      month: '2026-03',
      value: 5_800_000,
    });
  });
});

describe('in an asset', () => {
  it.each([
    ['usd', 1335.81],
    ['eur', 1119.86],
    ['gold', 8.82],
  ])('converts January 2026 to %s at the bundled rate', (measure, expected) => {
    expect(calculateWith({ measure }).values[0].value).toBeCloseTo(expected);
  });

  it('prices the current month with the snapshot', () => {
    expect(calculateWith({ measure: 'usd' }).values.at(-1)).toEqual({
      month: '2027-01',
      value: 1450,
    });
  });

  it('ends with the bundled history without a snapshot', () => {
    expect(calculateWith({ measure: 'usd', snapshot: null }).values.at(-1).month).toBe('2026-12');
  });

  it('ignores a snapshot that is older than the bundled history', () => {
    const snapshot = createRateSnapshot({ date: '2026-10-01' });
    expect(calculateWith({ measure: 'usd', snapshot }).currentRateDate).toBeNull();
  });
});

describe('before the first entry', () => {
  it('covers each year from 2018 with one entry', () => {
    const { yearlyEquivalents } = calculateWith({ entries: [currentEntry] });
    expect(yearlyEquivalents.map(({ year }) => year)).toEqual([
      2018, 2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026,
    ]);
  });

  it('gives today’s salary in the year’s mean prices', () => {
    // 72,500 × 11.40742 ÷ 142.33
    expect(calculateWith({}).yearlyEquivalents[0].kurus / 100).toBeCloseTo(5810.7, 1);
  });

  it('gives the lira that bought today’s dollars', () => {
    // $1,450 × 3.7608
    expect(calculateWith({ measure: 'usd' }).equivalents[0].value).toBeCloseTo(545_316);
  });
});

it('returns null when the only salary has not started', () => {
  expect(calculateWith({ entries: [createSalaryEntry('2027-02-01', 7_250_000)] })).toBeNull();
});
