import type { IsoDate } from '../../utils/isoDate';
import { KURUS_PER_LIRA } from '../../utils/money';

/** The central bank's reference rates, in lira per unit. Gold has its own feed and date. */
export interface RateSnapshot {
  date: IsoDate;
  usdTry: number;
  eurTry: number;
  goldGramTry: number | null;
  goldDate: IsoDate | null;
  fetchedAt: string;
}

export const ASSETS = ['usd', 'eur', 'gold'] as const;
export type Asset = (typeof ASSETS)[number];

export interface DatedRate {
  date: IsoDate;
  /** Per dollar, euro or gram of gold. */
  liraPerUnit: number;
}

/** The gold feed is published hourly. */
const MAXIMUM_AGE_MS = 3_600_000;

/** Returns `null` for gold when `snapshot` has none. */
export function findRate(snapshot: RateSnapshot, asset: Asset): DatedRate | null {
  const date = asset === 'gold' ? snapshot.goldDate : snapshot.date;
  const liraPerUnit = { usd: snapshot.usdTry, eur: snapshot.eurTry, gold: snapshot.goldGramTry }[
    asset
  ];
  return date === null || liraPerUnit === null ? null : { date, liraPerUnit };
}

/** Returns the dollars, euros or grams that `kurus` buys. */
export function convertToUnits(kurus: number, liraPerUnit: number): number {
  return kurus / KURUS_PER_LIRA / liraPerUnit;
}

/** A `fetchedAt` after `now` means that the device clock was changed, and counts as stale. */
export function isSnapshotStale(snapshot: RateSnapshot | null, now: Date): boolean {
  if (!snapshot) return true;
  const ageMs = now.getTime() - Date.parse(snapshot.fetchedAt);
  return ageMs < 0 || ageMs >= MAXIMUM_AGE_MS;
}

/** Returns `fetched`, with the gold rate and gold date of `stored` when `fetched` has none. */
export function mergeSnapshots(stored: RateSnapshot | null, fetched: RateSnapshot): RateSnapshot {
  if (fetched.goldGramTry !== null || !stored) return fetched;
  return { ...fetched, goldGramTry: stored.goldGramTry, goldDate: stored.goldDate };
}
