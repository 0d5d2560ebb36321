import { addDays } from 'date-fns/addDays';
import type { Entitlement, PlanKind } from '../app/domain/premium/entitlement';
import { type Product, PRODUCT_IDS } from '../app/domain/premium/products';
import type { Billing, PurchaseResult } from '../app/services/billing/Billing';
import type { Clock } from '../app/services/clock/Clock';
import type { KeyValueStorage } from '../app/services/storage/KeyValueStorage';
import type { DevControl } from './devControl';
import { MemoryStorage } from './MemoryStorage';

const TRIAL_DAYS = 14;
const PERIOD_DAYS = { monthly: 30, yearly: 365 };
const PURCHASE_KEY = 'fakeBilling.purchase';
export const SLOW_STORE_DELAY_MS = 15_000;

/** Sample prices. */
const PLANS = [
  { kind: 'monthly', price: 49.99, displayPrice: '₺49,99' },
  { kind: 'yearly', price: 349.99, displayPrice: '₺349,99' },
  { kind: 'lifetime', price: 899.99, displayPrice: '₺899,99' },
] as const;

type SubscriptionKind = keyof typeof PERIOD_DAYS;

/** Selects one of `actions` by its key. */
function createControl(name: string, actions: Record<string, () => unknown>): DevControl {
  return { name, options: Object.keys(actions), apply: (option) => void actions[option]?.() };
}

/** A store account that holds at most one purchase. */
export class FakeBilling implements Billing {
  availability: 'working' | 'slow' | 'unreachable' = 'working';
  purchaseStatus: PurchaseResult['status'] = 'purchased';
  private entitlement: Entitlement | null | undefined;
  private pendingProduct: Product | null = null;
  private readonly listeners = new Set<() => void>();

  readonly controls: DevControl[] = [
    createControl('premium', {
      none: () => this.setEntitlement(null),
      trial: () => this.grantTrial(),
      monthly: () => this.grantSubscription('monthly'),
      yearly: () => this.grantSubscription('yearly'),
      lifetime: () => this.grantLifetime(),
      expired: () => this.expire(),
      approvePending: () => this.approvePendingPurchase(),
    }),
    {
      name: 'store',
      options: ['working', 'slow', 'unreachable'],
      apply: (option) => Object.assign(this, { availability: option }),
    },
    {
      name: 'purchase',
      options: ['purchased', 'pending', 'cancelled', 'networkError', 'declined'],
      apply: (option) => Object.assign(this, { purchaseStatus: option }),
    },
  ];

  /** A persistent `storage` keeps the purchase across reloads, as a real store account does. */
  constructor(
    private readonly clock: Clock,
    private readonly storage: KeyValueStorage = new MemoryStorage(),
  ) {}

  grantTrial(kind: SubscriptionKind = 'yearly'): Entitlement {
    return this.grant(kind, 'trial', TRIAL_DAYS);
  }

  grantSubscription(kind: SubscriptionKind): Entitlement {
    return this.grant(kind, 'active', PERIOD_DAYS[kind]);
  }

  grantLifetime(): Entitlement {
    return this.grant('lifetime', 'active', null);
  }

  /** Ends the purchase now, as a lapse or a refund does. Without one, a monthly plan has lapsed. */
  expire(): void {
    this.grant(this.entitlement?.kind ?? 'monthly', 'expired', 0);
  }

  approvePendingPurchase(): void {
    if (this.pendingProduct) this.grantProduct(this.pendingProduct);
    this.pendingProduct = null;
  }

  async getProducts(): Promise<Product[]> {
    await this.waitForResponse();
    return this.listProducts();
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    if (this.availability === 'unreachable') return { status: 'networkError' };
    await this.waitForResponse();
    const product = (await this.listProducts()).find((item) => item.productId === productId);
    if (!product) throw new Error(`productId "${productId}" is not in the catalogue.`);
    const status = this.purchaseStatus;
    if (status === 'pending') this.pendingProduct = product;
    return status === 'purchased'
      ? { status, entitlement: this.grantProduct(product) }
      : { status };
  }

  restore(): Promise<Entitlement[]> {
    return this.currentEntitlements();
  }

  async currentEntitlements(): Promise<Entitlement[]> {
    await this.waitForResponse();
    const entitlement = await this.getEntitlement();
    return entitlement ? [entitlement] : [];
  }

  addEntitlementListener(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async waitForResponse() {
    if (this.availability === 'unreachable') throw new Error('availability is "unreachable".');
    if (this.availability === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_STORE_DELAY_MS));
  }

  /** Only an account without an earlier purchase is eligible for the trial. */
  private async listProducts(): Promise<Product[]> {
    const isTrialEligible = (await this.getEntitlement()) === null;
    return PLANS.map((plan) => ({
      ...plan,
      productId: PRODUCT_IDS[plan.kind],
      trialDays: isTrialEligible && plan.kind !== 'lifetime' ? TRIAL_DAYS : null,
    }));
  }

  private grantProduct({ kind, trialDays }: Product): Entitlement {
    if (kind === 'lifetime') return this.grantLifetime();
    return trialDays === null ? this.grantSubscription(kind) : this.grantTrial(kind);
  }

  private grant(kind: PlanKind, state: Entitlement['state'], dayCount: number | null) {
    const expiresAt =
      dayCount === null ? null : addDays(this.clock.getNow(), dayCount).toISOString();
    const entitlement = { productId: PRODUCT_IDS[kind], kind, state, expiresAt };
    this.setEntitlement(entitlement);
    return entitlement;
  }

  private async getEntitlement(): Promise<Entitlement | null> {
    if (this.entitlement !== undefined) return this.entitlement;
    return JSON.parse((await this.storage.getItem(PURCHASE_KEY)) ?? 'null');
  }

  private setEntitlement(entitlement: Entitlement | null) {
    this.entitlement = entitlement;
    // The preview's storage can be set to reject writes; the purchase then stays in memory only.
    this.storage.setItem(PURCHASE_KEY, JSON.stringify(entitlement)).catch(() => undefined);
    this.listeners.forEach((listener) => listener());
  }
}
