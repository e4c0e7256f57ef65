import type {Entitlement} from '../domain/entitlement';
import type {Unsubscribe} from './subscription';

export interface TrialPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Product {
  id: string;
  period: 'month' | 'year';
  /** The recurring price, as the store formats it. */
  localizedPrice: string;
  /** Null unless this store account is eligible for a free trial. */
  freeTrial: TrialPeriod | null;
}

export type PurchaseResult =
  | {status: 'purchased'; entitlement: Entitlement}
  | {status: 'pending'}
  | {status: 'cancelled'};

export class BillingError extends Error {
  readonly reason: 'offline' | 'refused';

  constructor(reason: BillingError['reason'], message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Every promise rejects with a `BillingError`. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Asks the store, and finishes any unfinished purchase. */
  getEntitlement(): Promise<Entitlement>;
  /** Returns a fresh receipt token, or null without an active subscription. */
  getReceipt(): Promise<string | null>;
  /** Reports a purchase outside `purchase`: a renewal or an approved payment. */
  addPurchaseListener(listener: () => void): Unsubscribe;
}
