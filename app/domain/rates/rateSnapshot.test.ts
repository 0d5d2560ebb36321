import { createRateSnapshot } from '../../../test/FakeRateSource';
import { convertToUnits, findRate, isSnapshotStale, mergeSnapshots } from './rateSnapshot';

const NO_GOLD = { goldGramTry: null, goldDate: null };

it('converts kuruş to units of an asset', () => {
  expect(convertToUnits(7_250_000, 50)).toBe(1450);
});

describe('findRate', () => {
  it('dates gold separately', () => {
    const snapshot = createRateSnapshot({ goldDate: '2027-01-07' });
    expect(findRate(snapshot, 'gold')).toEqual({ date: '2027-01-07', liraPerUnit: 5800 });
  });

  it('returns null for missing gold', () => {
    expect(findRate(createRateSnapshot(NO_GOLD), 'gold')).toBeNull();
  });
});

describe('isSnapshotStale', () => {
  const snapshot = createRateSnapshot({ fetchedAt: '2027-01-10T07:00:00.000Z' });

  it.each([
    ['2027-01-10T07:59:59Z', false],
    ['2027-01-10T08:00:00Z', true],
    ['2027-01-10T06:59:59Z', true],
  ])('at %s returns %s for a fetch at 07:00', (now, expected) => {
    expect(isSnapshotStale(snapshot, new Date(now))).toBe(expected);
  });

  it('returns true without a snapshot', () => {
    expect(isSnapshotStale(null, new Date('2027-01-10'))).toBe(true);
  });
});

describe('mergeSnapshots', () => {
  const stored = createRateSnapshot({ date: '2027-01-07', usdTry: 49, goldGramTry: 5700 });

  it('keeps the stored gold and its date when the fetch has none', () => {
    expect(mergeSnapshots(stored, createRateSnapshot(NO_GOLD))).toMatchObject({
      date: '2027-01-08',
      usdTry: 50,
      goldGramTry: 5700,
      goldDate: '2027-01-07',
    });
  });

  it('takes fetched gold', () => {
    expect(mergeSnapshots(stored, createRateSnapshot()).goldGramTry).toBe(5800);
  });
});
