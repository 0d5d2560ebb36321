import { listDates } from '../../utils/isoDate';
import {
  addMarkedRange,
  findMarkedRangeError,
  listMarkedRanges,
  removeMarkedRange,
} from './markedDates';

const TODAY = '2027-01-10';

describe('listMarkedRanges', () => {
  test('merges consecutive dates in any order, across New Year', () => {
    expect(listMarkedRanges(['2028-01-01', '2028-01-03', '2027-12-31'], TODAY)).toEqual([
      { start: '2027-12-31', end: '2028-01-01' },
      { start: '2028-01-03', end: '2028-01-03' },
    ]);
  });

  test('lists a repeated date once', () => {
    expect(listMarkedRanges(['2027-03-12', '2027-03-12'], TODAY)).toEqual([
      { start: '2027-03-12', end: '2027-03-12' },
    ]);
  });

  test('lists past ranges last, latest first', () => {
    const ranges = listMarkedRanges(['2026-05-04', '2026-12-31', TODAY, '2027-03-12'], TODAY);
    expect(ranges.map(({ start }) => start)).toEqual([
      TODAY,
      '2027-03-12',
      '2026-12-31',
      '2026-05-04',
    ]);
  });
});

test('addMarkedRange stores an overlapping date once', () => {
  expect(
    addMarkedRange(['2027-03-02', '2027-03-09'], { start: '2027-03-01', end: '2027-03-02' }),
  ).toEqual(['2027-03-01', '2027-03-02', '2027-03-09']);
});

test('removeMarkedRange keeps the dates outside the range', () => {
  expect(
    removeMarkedRange(['2027-03-01', '2027-03-02', '2027-03-09'], {
      start: '2027-03-01',
      end: '2027-03-02',
    }),
  ).toEqual(['2027-03-09']);
});

describe('findMarkedRangeError with 498 dates in the two lists', () => {
  const markedDates = {
    companyDaysOff: listDates({ start: '2025-01-01', end: '2026-05-12' }),
    blockedDates: ['2027-03-01'],
  };

  test.each([
    ['accepts a range that reaches the limit', '2027-04-01', '2027-04-02', null],
    ['refuses one date more', '2027-04-01', '2027-04-03', 'limitExceeded'],
    ['does not count a marked date again', '2027-03-01', '2027-03-03', null],
    ['refuses a range of centuries', '2027-01-01', '2999-01-01', 'limitExceeded'],
    ['refuses a range with no new date', '2027-03-01', '2027-03-01', 'alreadyMarked'],
    ['refuses a reversed range', '2027-04-02', '2027-04-01', 'endBeforeStart'],
  ])('%s', (_title, start, end, expectedError) => {
    expect(findMarkedRangeError(markedDates, 'blockedDates', { start, end })).toBe(expectedError);
  });
});
