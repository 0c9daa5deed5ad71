import { useState } from 'react';

/** Whether a task that a button started is still going, and the way to start one. */
export function useBusy(): [boolean, (task: () => Promise<unknown>) => Promise<void>] {
  const [busy, setBusy] = useState(false);
  return [
    busy,
    async (task) => {
      setBusy(true);
      await task().finally(() => setBusy(false));
    },
  ];
}
