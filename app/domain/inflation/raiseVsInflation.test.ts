import { shiftMonth } from '../../utils/isoDate';
import { LATEST_PRICE_INDEX_MONTH } from './priceIndex';
import {
  calculateRealChangePercent,
  findLatestRaise,
  getPeriodInflation,
  listRaiseMonths,
} from './raiseVsInflation';

const createEntry = (effectiveDate, netKurus) => ({
  id: effectiveDate,
  effectiveDate,
  netKurus,
  grossKurus: null,
});

describe('getPeriodInflation', () => {
  test('January to January is the inflation of the calendar year', () => {
    expect(getPeriodInflation({ startMonth: '2025-01', raiseMonth: '2026-01' })).toEqual({
      percent: 30.89,
      lastMonth: '2025-12',
      isComplete: true,
    });
  });

  test('a period past the table stops at the latest index and is incomplete', () => {
    expect(getPeriodInflation({ startMonth: '2026-01', raiseMonth: '2099-01' })).toMatchObject({
      lastMonth: LATEST_PRICE_INDEX_MONTH,
      isComplete: false,
    });
  });

  test('a period that starts right after the table has no inflation', () => {
    const startMonth = shiftMonth(LATEST_PRICE_INDEX_MONTH, 1);
    expect(getPeriodInflation({ startMonth, raiseMonth: '2099-01' })).toBeNull();
  });

  test.each(['2025-01', '2024-01'])(
    'a period from 2025-01 to %s has no inflation',
    (raiseMonth) => {
      expect(getPeriodInflation({ startMonth: '2025-01', raiseMonth })).toBeNull();
    },
  );
});

test.each([
  [50, 25, 20],
  [25, 31, -4.58],
  [30.89, 30.89, 0],
])(
  'a raise of %d%% against inflation of %d%% is a real change of %d%%',
  (raise, inflation, expected) => {
    expect(calculateRealChangePercent(raise, inflation)).toBe(expected);
  },
);

test('the selectable months run from a year ahead back to the second index', () => {
  const months = listRaiseMonths('2027-01-10');
  expect([months[0], months.at(-1)]).toEqual(['2028-01', '2016-02']);
});

describe('findLatestRaise', () => {
  test('compares the current salary with the one before it', () => {
    const entries = [
      createEntry('2027-07-01', 90),
      createEntry('2026-01-01', 58),
      createEntry('2027-01-01', 72),
    ];
    expect(findLatestRaise(entries, '2027-01-10')).toEqual({
      oldKurus: 58,
      newKurus: 72,
      startMonth: '2026-01',
      raiseMonth: '2027-01',
    });
  });

  test('uses an upcoming raise when there is no earlier one', () => {
    const entries = [createEntry('2026-07-01', 58), createEntry('2027-02-01', 72)];
    expect(findLatestRaise(entries, '2027-01-10')).toEqual({
      oldKurus: 58,
      newKurus: 72,
      startMonth: '2026-07',
      raiseMonth: '2027-02',
    });
  });

  test('takes a single salary as the old one, from its month to today', () => {
    expect(findLatestRaise([createEntry('2026-07-01', 58)], '2027-01-10')).toEqual({
      oldKurus: 58,
      newKurus: null,
      startMonth: '2026-07',
      raiseMonth: '2027-01',
    });
  });

  test('uses the last 12 months for a single salary that starts this month', () => {
    expect(findLatestRaise([createEntry('2027-01-01', 58)], '2027-01-10').startMonth).toBe(
      '2026-01',
    );
  });

  test('skips a previous salary that is older than the indexes', () => {
    const entries = [createEntry('2012-01-01', 2), createEntry('2026-01-01', 58)];
    expect(findLatestRaise(entries, '2027-01-10')).toMatchObject({
      oldKurus: 58,
      startMonth: '2026-01',
    });
  });
});
