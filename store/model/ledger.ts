import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod';
import { PLAN_MONTHS, PlanId, TRIAL_DAYS, type Entitlement } from './entitlement';

/** What the local store knows of its one buyer. A real store keeps this on its own servers. */
export const Ledger = z.object({
  version: z.literal(1),
  trialUsed: z.boolean(),
  /** The store's clock, which does not follow the device's backwards. */
  clock: z.number(),
  subscription: z
    .object({ productId: PlanId, paidFrom: z.number(), cancelledAt: z.number().nullable() })
    .nullable(),
  /** How the store behaves, to try the app against one that is slow or that refuses. */
  conduct: z.enum(['normal', 'slow', 'refusing']).default('normal'),
});
export type Ledger = z.infer<typeof Ledger>;

export const EMPTY_LEDGER: Ledger = {
  version: 1,
  trialUsed: false,
  clock: 0,
  subscription: null,
  conduct: 'normal',
};

/** The subscription at the store's time: it has renewed at the end of each period up to its cancellation. */
export function entitlementIn({ subscription, clock }: Ledger): Entitlement {
  const lastVerifiedAt = new Date(clock).toISOString();
  if (!subscription)
    return { productId: null, expiresAt: null, inTrial: false, willRenew: false, lastVerifiedAt };
  const { productId, paidFrom, cancelledAt } = subscription;
  let end = new Date(paidFrom);
  for (let periods = 1; end.getTime() <= (cancelledAt ?? clock); periods++)
    end = addMonths(paidFrom, periods * PLAN_MONTHS[productId]);
  return {
    productId,
    expiresAt: end.toISOString(),
    inTrial: clock < paidFrom,
    willRenew: cancelledAt === null,
    lastVerifiedAt,
  };
}

export const isActive = (ledger: Ledger): boolean =>
  Date.parse(entitlementIn(ledger).expiresAt ?? '') > ledger.clock;

/** A first subscription begins with the trial. Subscribing again before the end keeps the time that is left. */
export function subscribed(ledger: Ledger, productId: PlanId): Ledger {
  const { subscription, clock, trialUsed } = ledger;
  const paidFrom = trialUsed ? clock : addDays(clock, TRIAL_DAYS).getTime();
  const resumed = subscription && isActive(ledger) && { ...subscription, cancelledAt: null };
  return { ...ledger, trialUsed: true, subscription: resumed || { productId, paidFrom, cancelledAt: null } };
}

export function cancelled(ledger: Ledger): Ledger {
  const { subscription, clock } = ledger;
  return {
    ...ledger,
    subscription: subscription && { ...subscription, cancelledAt: subscription.cancelledAt ?? clock },
  };
}
