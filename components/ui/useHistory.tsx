import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { historyOf, redone, stepped, undone, type History } from '../../store/model/history';
import { common } from '../../store/model/text/common';
import { IconButton } from './IconButton';

/** A value with undo and redo. Every move to another value goes through `allow`, which may put it off or drop it. */
export function useHistory<Value>(initial: () => Value, allow = (_: Value, move: () => void) => move()) {
  const [history, setHistory] = useState(() => historyOf(initial()));
  const moveTo = (next: History<Value>, then?: () => void) =>
    allow(next.present, () => {
      setHistory(next);
      then?.();
    });
  const [back, forward] = [undone(history), redone(history)];
  return {
    present: history.present,
    step: (value: Value, then?: () => void) => moveTo(stepped(history, value), then),
    undo: back && (() => moveTo(back)),
    redo: forward && (() => moveTo(forward)),
  };
}

export function UndoRedo({ history: { undo, redo } }: { history: { undo?: () => void; redo?: () => void } }) {
  return (
    <>
      <IconButton icon={Undo2} label={common.undo} disabled={!undo} onPress={undo} />
      <IconButton icon={Redo2} label={common.redo} disabled={!redo} onPress={redo} />
    </>
  );
}
