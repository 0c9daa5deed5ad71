import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

const OFFLINE_TRUST_DAYS = 7;
export const TRIAL_DAYS = 7;

export const PlanId = z.enum(['monthly', 'quarterly', 'yearly']);
export type PlanId = z.infer<typeof PlanId>;
export const PLAN_MONTHS: Record<PlanId, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** The app's cache of what the store last said. */
export const Entitlement = z.object({
  productId: PlanId.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  inTrial: z.boolean(),
  willRenew: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof Entitlement>;

/** When privileges stop unless the store is heard from again, in milliseconds. */
function trustedUntil({ expiresAt, lastVerifiedAt }: Entitlement): number {
  if (!expiresAt) return 0;
  return Math.min(Date.parse(expiresAt), addDays(lastVerifiedAt, OFFLINE_TRUST_DAYS).getTime());
}

export const Membership = z.object({
  entitlement: Entitlement.nullable(),
  /** The latest time that the device has shown. It never goes back, so neither does an expiry. */
  seenAt: z.iso.datetime(),
});
export type Membership = z.infer<typeof Membership>;

export const isVip = ({ entitlement, seenAt }: Membership): boolean =>
  entitlement !== null && trustedUntil(entitlement) > Date.parse(seenAt);
