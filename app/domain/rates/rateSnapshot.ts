import type { IsoDate } from '../../utils/isoDate';

/** The central bank's reference rates, in lira per unit. Gold has its own feed and date. */
export interface RateSnapshot {
  date: IsoDate;
  usdTry: number;
  eurTry: number;
  goldGramTry: number | null;
  goldDate: IsoDate | null;
  fetchedAt: string;
}
