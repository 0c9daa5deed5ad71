import { useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { Localized } from '../../store/model/language';
import { dateOf } from '../../store/model/text/common';
import { membership } from '../../store/model/text/membership';

export function useMemberStatus(): Localized {
  const isVip = useAppSelector(selectIsVip);
  const entitlement = useAppSelector((state) => state.membership.entitlement);
  if (!entitlement?.expiresAt) return membership.notMember;
  if (!isVip) return entitlement.willRenew ? membership.unverified : membership.notMember;
  const date = dateOf(entitlement.expiresAt);
  if (!entitlement.willRenew) return membership.ends(date);
  return entitlement.inTrial ? membership.trialUntil(date) : membership.renews(date);
}
