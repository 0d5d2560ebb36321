import type { Asset } from '../domain/rates/rateSnapshot';
import { KURUS_PER_LIRA } from '../utils/money';
import type { Localizer } from './localizer';

/** `$1.403`, `€1.325` or `12,2 gr`. */
export function formatAssetAmount(
  { t, formatNumber }: Localizer,
  asset: Asset,
  unitCount: number,
): string {
  if (asset === 'gold') return t('salary.grams', { amount: formatNumber(unitCount, 1) });
  return `${asset === 'usd' ? '$' : '€'}${formatNumber(unitCount, 0)}`;
}

/** `₺51,69`. */
export function formatRate({ formatMoney }: Localizer, liraPerUnit: number): string {
  return formatMoney(liraPerUnit * KURUS_PER_LIRA, 'kurus');
}
