import type { Entitlement, PlanId } from '../model/entitlement';
import type { Language } from '../model/language';

export interface Plan {
  productId: PlanId;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  /** Whether this buyer would begin with the free trial. */
  hasTrial: boolean;
}

export type Purchase =
  { kind: 'purchased'; entitlement: Entitlement } | { kind: 'cancelled' } | { kind: 'failed' };

/** A store that sells subscriptions. Every call rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(language: Language): Promise<Plan[]>;
  /** Once the signal is aborted, nothing is bought. */
  purchase(productId: PlanId, signal: AbortSignal): Promise<Purchase>;
  /** Stops renewal. Privileges last to the end of the period, or of the trial. */
  cancel(signal: AbortSignal): Promise<Entitlement>;
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
}
