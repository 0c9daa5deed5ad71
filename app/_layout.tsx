import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Shell } from '../components/Shell';
import { StoreGate } from '../components/StoreGate';

/** A link into the app opens over the tabs, so that there is a way back. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <StoreGate>
        <Shell />
      </StoreGate>
    </GestureHandlerRootView>
  );
}
