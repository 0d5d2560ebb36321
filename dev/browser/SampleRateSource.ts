import { RATE_HISTORY } from '../../app/data/rateHistory';
import type { RateSnapshot } from '../../app/domain/rates/rateSnapshot';
import type { Localizer } from '../../app/i18n/localizer';
import type { Clock } from '../../app/services/clock/Clock';
import { RATE_TIMEOUT_MS, type RateSource } from '../../app/services/rates/RateSource';
import { type IsoDate, toIstanbulDate } from '../../app/utils/isoDate';
import type { DevControl } from '../devControl';

const ATTRIBUTIONS = { tr: 'Örnek kurlar', en: 'Sample rates' };

/** Serves the bundled month-end rates, because a browser cannot read the central bank's feeds. */
export class SampleRateSource implements RateSource {
  private behavior = 'working';

  readonly controls: DevControl[] = [
    {
      name: 'rates',
      options: ['working', 'offline', 'offlineAfterOneFetch', 'timeout', 'noGold'],
      apply: (option) => {
        this.behavior = option;
      },
    },
  ];

  constructor(private readonly clock: Clock) {}

  getAttribution({ language }: Localizer): string {
    return ATTRIBUTIONS[language];
  }

  async fetchRates(requestedDate?: IsoDate): Promise<RateSnapshot> {
    const { behavior } = this;
    if (behavior === 'offlineAfterOneFetch') this.behavior = 'offline';
    if (behavior === 'timeout')
      await new Promise((resolve) => setTimeout(resolve, RATE_TIMEOUT_MS));

    const now = this.clock.getNow();
    const lastDate = requestedDate ?? toIstanbulDate(now);
    const rows = RATE_HISTORY.filter(([date]) => date <= lastDate).reverse();
    if (!rows[0] || behavior === 'offline' || behavior === 'timeout') {
      throw new Error(`No sample rates for ${lastDate} with rates=${behavior}.`);
    }

    const [date, usdTry, eurTry] = rows[0];
    const goldRow = behavior === 'noGold' ? undefined : rows.find(([, , , gold]) => gold !== null);
    const [goldDate = null, , , goldGramTry = null] = goldRow ?? [];
    return { date, usdTry, eurTry, goldGramTry, goldDate, fetchedAt: now.toISOString() };
  }
}
