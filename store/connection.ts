import { addNetworkStateListener } from 'expo-network';
import type { AppThunk } from '.';
import { api } from './api';

/** Tells RTK Query when the connection comes and goes, so that it asks again. Gives the way to stop. */
export const watchConnection = (): AppThunk<() => void> => (dispatch) => {
  const { onOnline, onOffline } = api.internalActions;
  const listener = addNetworkStateListener(({ isConnected }) =>
    dispatch(isConnected ? onOnline() : onOffline()),
  );
  return () => listener.remove();
};
