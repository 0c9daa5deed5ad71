export interface History<Value> {
  past: Value[];
  present: Value;
  future: Value[];
}

export const historyOf = <Value>(present: Value): History<Value> => ({ past: [], present, future: [] });

/** A step that changes nothing is no step. */
export function stepped<Value>(history: History<Value>, next: Value): History<Value> {
  if (JSON.stringify(next) === JSON.stringify(history.present)) return history;
  return { past: [...history.past, history.present], present: next, future: [] };
}

export function undone<Value>({ past, present, future }: History<Value>): History<Value> | undefined {
  const last = past.at(-1);
  return last === undefined
    ? undefined
    : { past: past.slice(0, -1), present: last, future: [present, ...future] };
}

export function redone<Value>({
  past,
  present,
  future: [next, ...future],
}: History<Value>): History<Value> | undefined {
  return next === undefined ? undefined : { past: [...past, present], present: next, future };
}
