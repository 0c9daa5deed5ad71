import { makeStore, type AppStore } from '..';
import { common } from '../model/text/common';
import { toasted } from '../toast';
import { changedRecords, loadRecords, saveRecords } from './records';

/** Writes each change as it happens, one write at a time. What fails is shown, and goes with the next change. */
function keepSaved(store: AppStore, unreadable: Set<string>) {
  let seen = store.getState();
  let unsaved = new Map<string, unknown>();
  let writing = Promise.resolve();

  async function write() {
    const records = unsaved;
    unsaved = new Map();
    try {
      await saveRecords(records, unreadable);
    } catch {
      unsaved = new Map([...records, ...unsaved]);
      store.dispatch(toasted(common.notSaved));
    }
  }

  store.subscribe(() => {
    const changed = changedRecords(seen, store.getState());
    seen = store.getState();
    if (changed.size === 0) return;
    changed.forEach((record, key) => unsaved.set(key, record));
    writing = writing.then(write);
  });
}

/** The store with what was saved. It rejects if storage cannot be read, so that defaults never replace it. */
export async function openStore(): Promise<AppStore> {
  const { state, unreadable } = await loadRecords();
  const store = makeStore(state);
  keepSaved(store, unreadable);
  if (unreadable.size > 0) store.dispatch(toasted(common.recordsUnread(unreadable.size)));
  return store;
}
