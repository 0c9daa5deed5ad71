import { useCallback, useEffect } from 'react';
import { verifyMembership } from '../../store/billing';
import { useAppDispatch } from '../../store/hooks';
import { useOnWake } from '../ui/useOnWake';

const CHECK_EVERY_MS = 30_000;

/** Lets an expiry or a renewal take effect while the app is open. */
export function useMembershipUpkeep(): void {
  const dispatch = useAppDispatch();
  const verify = useCallback(() => dispatch(verifyMembership()), [dispatch]);
  useOnWake(verify);
  useEffect(() => {
    const timer = setInterval(verify, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [verify]);
}
