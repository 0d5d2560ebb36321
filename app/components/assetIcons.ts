import type { Accent } from '../context/themeTokens';
import type { Asset } from '../domain/rates/rateSnapshot';
import type { IconName } from './Icon';

export const ASSET_ICONS: Record<Asset, { icon: IconName; accent: Accent }> = {
  usd: { icon: 'logo-usd', accent: 'green' },
  eur: { icon: 'logo-euro', accent: 'blue' },
  gold: { icon: 'diamond-outline', accent: 'amber' },
};
