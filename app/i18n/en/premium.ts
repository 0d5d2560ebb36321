import type { Translation } from '../translationTypes';
import type { premium as source } from '../tr/premium';

export const premium: Translation<typeof source> = {
  title: 'Arife Premium',
  tagline: 'See what your salary is really worth',
  alwaysFree: 'The leave planner, calculators, payments and sharing are always free.',
  planListLabel: 'Plans',
  loadingPlans: 'Getting prices from the store…',
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  periods: { monthly: 'a month', yearly: 'a year', lifetime: 'one payment' },
  trialBadge: { one: '%{count} day free', other: '%{count} days free' },
  savingBadge: 'Save %{percent}',
  startTrial: { one: 'Try free for %{count} day', other: 'Try free for %{count} days' },
  subscribe: 'Subscribe',
  buy: 'Buy',
  continue: 'Continue',
  restore: 'Restore purchases',
  unlocked: 'Premium is unlocked',
  charge: {
    trial: '%{price} %{period} after the %{count}-day trial. Renews until you cancel.',
    subscription: '%{price} %{period}, starting today. Renews until you cancel.',
    lifetime: 'You pay %{price} once. No subscription.',
  },
  renewalTerms:
    'Payment is taken from your store account. A subscription renews automatically unless you cancel at least 24 hours before the trial or period ends. You can cancel at any time on the store’s subscriptions page.',
  privacy: 'Privacy',
  terms: {
    title: 'Terms of use',
    access:
      'Premium belongs to the store account that bought it and unlocks four features. When it ends they lock, and none of your data is deleted.',
    payment:
      'The store handles payments and refunds. Arife never sees your card details. Deleting the app does not cancel a subscription.',
    disclaimer: 'Calculations are for information only and are not legal or financial advice.',
    openStoreTerms: 'Open the store’s terms',
  },
  unreachable: {
    title: 'The store is unreachable',
    message: 'Check your connection and try again. The free features keep working.',
  },
  outcomes: {
    cancelled: 'You cancelled the purchase. You were not charged.',
    networkError: 'We could not reach the store. Check your connection and try again.',
    declined: 'The store declined the payment. Check the payment method in your store account.',
    pending: 'Your payment is waiting for approval. Premium unlocks as soon as it is approved.',
    nothingToRestore: 'Nothing to restore: this store account has no active Premium.',
  },
  status: {
    member: 'You have Premium',
    plan: 'Your plan: %{plan}',
    trial: 'Free trial ends on %{date}',
    active: 'Current period ends on %{date}',
    undated: 'Your subscription is active',
    lifetime: 'Never expires; nothing more to pay',
    expired: 'Your Premium has ended. Your data is still here.',
  },
  manageSubscription: 'Manage subscription',
  linkFailure: 'The store page could not be opened.',
  seePlans: 'See plans',
  locked: {
    title: 'This is a Premium feature',
    expiredTitle: 'Your Premium has ended',
    expiredMessage: 'Your data is still here. Renew Premium to carry on where you left off.',
  },
};
