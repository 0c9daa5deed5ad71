import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RootState } from '..';
import { COLLECTIONS, decode, encode, isStoredSlice, SINGLES } from './format';

/** A record whose key holds something unreadable is written under the same key with this after it. */
const SUCCESSOR = '+';

const names = <Table extends object>(table: Table) => Object.keys(table) as (keyof Table)[];

/** The records that differ between two states, by key; undefined marks one that is gone. */
export function changedRecords(before: RootState, after: RootState): Map<string, unknown> {
  const changed = new Map<string, unknown>();
  for (const name of names(SINGLES)) if (before[name] !== after[name]) changed.set(name, after[name]);
  for (const name of names(COLLECTIONS)) {
    if (before[name] === after[name]) continue;
    for (const id of Object.keys({ ...before[name], ...after[name] })) {
      if (before[name][id] !== after[name][id]) changed.set(`${name}/${id}`, after[name][id]);
    }
  }
  return changed;
}

export interface Loaded {
  state: Partial<RootState>;
  /** Keys that could not be read, and must never be written. */
  unreadable: Set<string>;
}

export async function loadRecords(): Promise<Loaded> {
  const state: Record<string, unknown> = {};
  const unreadable = new Set<string>();
  const keys = [...(await AsyncStorage.getAllKeys())].sort();
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const [slice = '', ...rest] = key.replace(/\++$/, '').split('/');
    if (!isStoredSlice(slice)) continue;
    const record = decode(slice, text);
    if (record === undefined) unreadable.add(key);
    else if (rest.length === 0) state[slice] = record;
    else Object.assign((state[slice] ??= {}) as object, { [rest.join('/')]: record });
  }
  return { state, unreadable };
}

export async function saveRecords(records: Map<string, unknown>, unreadable: Set<string>): Promise<void> {
  const free = (key: string): string => (unreadable.has(key) ? free(key + SUCCESSOR) : key);
  const gone: string[] = [];
  const written: [string, string][] = [];
  for (const [key, record] of records) {
    if (record === undefined) gone.push(free(key));
    else written.push([free(key), encode(record)]);
  }
  if (gone.length > 0) await AsyncStorage.multiRemove(gone);
  if (written.length > 0) await AsyncStorage.multiSet(written);
}
