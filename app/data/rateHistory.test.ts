import {
  getWeekdayIndex,
  isIsoDate,
  SATURDAY_INDEX,
  shiftMonth,
  toDayIndex,
  toIsoMonth,
} from '../utils/isoDate';
import { RATE_HISTORY } from './rateHistory';

describe('RATE_HISTORY', () => {
  it('has one row for each month from January 2018', () => {
    const months = RATE_HISTORY.map(([date]) => toIsoMonth(date));
    expect(months).toEqual(months.map((_, index) => shiftMonth('2018-01', index)));
  });

  it('dates each row on a weekday', () => {
    const invalidRows = RATE_HISTORY.filter(
      ([date]) => !isIsoDate(date) || getWeekdayIndex(toDayIndex(date)) >= SATURDAY_INDEX,
    );
    expect(invalidRows).toEqual([]);
  });

  it.each([
    ['USD', 1],
    ['EUR', 2],
    ['gold', 3],
  ])('keeps each monthly change of %s between −20%% and +40%%', (_, columnIndex) => {
    const outliers = RATE_HISTORY.slice(1).filter((row, index) => {
      const ratio = row[columnIndex] / RATE_HISTORY[index][columnIndex];
      return row[columnIndex] !== null && (ratio < 0.8 || ratio > 1.4);
    });
    expect(outliers).toEqual([]);
  });

  it('keeps the EUR/USD cross rate between 0.9 and 1.3', () => {
    expect(RATE_HISTORY.filter(([, usd, eur]) => eur / usd < 0.9 || eur / usd > 1.3)).toEqual([]);
  });

  it('lacks gold in the last row at most', () => {
    expect(RATE_HISTORY.slice(0, -1).filter(([, , , gold]) => gold === null)).toEqual([]);
  });
});
