import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppSelector } from '../../store/hooks';

/** Runs at launch, when the app comes to the front, and when the connection comes or goes. */
export function useOnWake(action: () => unknown): void {
  const online = useAppSelector((state) => state.api.config.online);
  useEffect(() => {
    action();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && action());
    return () => listener.remove();
  }, [action, online]);
}
