import type { RateSnapshot } from '../../domain/rates/rateSnapshot';
import type { Localizer } from '../../i18n/localizer';
import type { IsoDate } from '../../utils/isoDate';

/** The limit for one `fetchRates` call, over all of its requests. */
export const RATE_TIMEOUT_MS = 10_000;

export interface RateSource {
  /**
   * Returns the last rates published on or before `date`, or the latest without it. Rejects when
   * USD or EUR is unavailable; unavailable gold is `null`.
   */
  fetchRates(date?: IsoDate): Promise<RateSnapshot>;
  /** Returns the text that names the publisher wherever the rates are shown. */
  getAttribution(localizer: Localizer): string;
}
