import { createSalaryEntry } from '../../../dev/sampleProfiles';
import { createRateSnapshot } from '../../../test/FakeRateSource';
import {
  compareWithAsset,
  compareWithInflation,
  findPayPeriod,
  selectMainChange,
} from './payPeriod';

const DAY_15 = { type: 'day', day: 15 };
const entries = [
  createSalaryEntry('2026-01-01', 5_800_000),
  createSalaryEntry('2027-01-01', 7_250_000),
];
const raisePeriod = findPayPeriod(entries, DAY_15, '2027-01-15');
const snapshots = {
  start: createRateSnapshot({ date: '2026-12-15', usdTry: 50 }),
  end: createRateSnapshot({ date: '2027-01-15', usdTry: 58, goldGramTry: null, goldDate: null }),
};

describe('findPayPeriod', () => {
  it('ends on today when today is payday', () => {
    expect(raisePeriod).toEqual({
      start: { date: '2026-12-15', netKurus: 5_800_000 },
      end: { date: '2027-01-15', netKurus: 7_250_000 },
      isSalaryAssumed: false,
      inflationMonth: '2026-12',
    });
  });

  it('uses the moved date of a payday on a Sunday', () => {
    expect(findPayPeriod(entries, DAY_15, '2027-01-10').start.date).toBe('2026-11-13');
  });

  it('pays January’s salary on a payday that moves into December', () => {
    expect(findPayPeriod(entries, { type: 'day', day: 1 }, '2026-12-31').end).toEqual({
      date: '2026-12-31',
      netKurus: 7_250_000,
    });
  });

  it('assumes today’s salary for paydays before the first entry', () => {
    expect(findPayPeriod(entries.slice(1), DAY_15, '2027-01-10')).toMatchObject({
      start: { netKurus: 7_250_000 },
      end: { netKurus: 7_250_000 },
      isSalaryAssumed: true,
    });
  });

  it('returns null without a salary', () => {
    expect(findPayPeriod([], DAY_15, '2027-01-10')).toBeNull();
  });
});

describe('compareWithAsset', () => {
  it('converts each salary at the rate of its payday', () => {
    expect(compareWithAsset(raisePeriod, snapshots, 'usd')).toEqual({
      start: { date: '2026-12-15', liraPerUnit: 50, unitCount: 1160 },
      end: { date: '2027-01-15', liraPerUnit: 58, unitCount: 1250 },
      changePercent: 7.76,
    });
  });

  it('returns null when one payday has no gold', () => {
    expect(compareWithAsset(raisePeriod, snapshots, 'gold')).toBeNull();
  });
});

it('compares a raise with inflation', () => {
  expect(compareWithInflation(raisePeriod, 2)).toEqual({
    breakEvenKurus: 5_916_000,
    changePercent: 22.55,
  });
});

it.each([
  ['inflation', 2, snapshots, 22.55],
  ['usd', null, snapshots, 7.76],
  ['lira', null, null, 25],
])(
  'selects the %s change when no earlier measure is known',
  (measure, inflationPercent, knownSnapshots, changePercent) => {
    expect(selectMainChange(raisePeriod, inflationPercent, knownSnapshots)).toEqual({
      measure,
      changePercent,
    });
  },
);
