import type { RateSnapshot } from '../../domain/rates/rateSnapshot';
import type { IsoDate } from '../../utils/isoDate';

export interface RateSource {
  /** Returns the rates in effect on `date`, or the latest without it. Rejects on any failure. */
  fetchRates(date?: IsoDate): Promise<RateSnapshot>;
}
