import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { makeStore, type AppStore } from '../store';
import { common } from '../store/model/text/common';
import { openStore } from '../store/persistence';
import { Button } from './ui/Button';
import { Notice } from './ui/Notice';

/** Shows the app once what the user saved has been read. Until then nothing can be changed. */
export function StoreGate({ children }: { children: ReactNode }) {
  const [opened, setOpened] = useState<{ store: AppStore; failed?: true }>();
  const open = useCallback(() => {
    openStore().then(
      (store) => setOpened({ store }),
      // This store only gives the notice its language, and is never saved.
      () => setOpened({ store: makeStore(), failed: true }),
    );
  }, []);
  useEffect(open, [open]);

  if (!opened) return null;
  return (
    <Provider store={opened.store}>
      {opened.failed ? (
        <Notice icon={TriangleAlert} title={common.storageUnread} detail={common.storageIntact}>
          <Button kind="primary" label={common.retry} onPress={open} />
        </Notice>
      ) : (
        children
      )}
    </Provider>
  );
}
