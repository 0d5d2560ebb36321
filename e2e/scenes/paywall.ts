import type { Preview } from '../support/preview';
import type { Scene } from '../support/scenes';

const PAYWALL = { profile: 'sample', screen: 'Paywall' };

const startTrial = ({ press, t }: Preview) => press(t('premium.startTrial', { count: 14 }));

export const scenes: Scene[] = [
  { name: 'paywall', parameters: PAYWALL },
  { name: 'paywall-already-premium', parameters: { ...PAYWALL, premium: 'yearly' } },
  { name: 'paywall-loading', parameters: { ...PAYWALL, store: 'slow' } },
  { name: 'paywall-unreachable', parameters: { ...PAYWALL, store: 'unreachable' } },
  ...['cancelled', 'networkError', 'declined', 'pending'].map((purchase) => ({
    name: `paywall-${purchase.replace('Error', '-error')}`,
    parameters: { ...PAYWALL, purchase },
    prepare: startTrial,
  })),
  {
    name: 'paywall-nothing-to-restore',
    parameters: { ...PAYWALL, premium: 'expired' },
    prepare: ({ press, t }) => press(t('premium.restore')),
  },
  {
    name: 'paywall-terms',
    parameters: PAYWALL,
    prepare: ({ press, t }) => press(t('premium.terms.title')),
  },
  { name: 'paywall-locked-feature', parameters: { profile: 'sample', screen: 'PurchasingPower' } },
  {
    name: 'paywall-settings-trial',
    parameters: { profile: 'sample', screen: 'Settings', premium: 'trial' },
  },
];
