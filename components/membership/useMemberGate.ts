import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';

/**
 * Gives a function that does a members' action. For anyone else it opens Membership, and does the action when they
 * come back as a member.
 */
export function useMemberGate(): (action: () => void) => void {
  const isVip = useAppSelector(selectIsVip);
  const waiting = useRef<() => void>(undefined);
  useFocusEffect(
    useCallback(() => {
      const action = waiting.current;
      waiting.current = undefined;
      if (isVip) action?.();
    }, [isVip]),
  );
  return useCallback(
    (action) => {
      if (isVip) return action();
      waiting.current = action;
      router.push('/membership');
    },
    [isVip],
  );
}
