import type { RateSnapshot } from '../app/domain/rates/rateSnapshot';
import type { RateSource } from '../app/services/rates/RateSource';

/** Round figures, fetched at 10:00 in Istanbul on 2027-01-10, the default time of the test clock. */
export function createRateSnapshot(fields: Partial<RateSnapshot> = {}): RateSnapshot {
  return {
    date: '2027-01-08',
    usdTry: 50,
    eurTry: 58,
    goldGramTry: 5800,
    goldDate: fields.date ?? '2027-01-08',
    fetchedAt: '2027-01-10T07:00:00.000Z',
    ...fields,
  };
}

export class FakeRateSource implements RateSource {
  latestSnapshot = createRateSnapshot();
  /** A date without an entry is rejected. */
  readonly snapshotsByDate = new Map<string, RateSnapshot>();
  isOffline = false;
  delayMs = 0;
  /** The `date` of each call; `undefined` stands for the latest rates. */
  readonly requestedDates: (string | undefined)[] = [];

  getAttribution = () => 'Test rates';

  async fetchRates(date?: string): Promise<RateSnapshot> {
    this.requestedDates.push(date);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    const snapshot = date === undefined ? this.latestSnapshot : this.snapshotsByDate.get(date);
    if (this.isOffline || !snapshot) throw new Error(`No rates for ${date ?? 'today'}.`);
    return snapshot;
  }
}
