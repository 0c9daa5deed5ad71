import { useMemo, useState } from 'react';
import { useAppDispatch } from '../../store/hooks';
import type { Glyph } from '../../store/model/glyph';
import { COMPARE_MOST } from '../../store/model/glyph-view';
import { dictionary } from '../../store/model/text/dictionary';
import { toasted } from '../../store/toast';

/** The tiles chosen for Compare. They stay chosen across searches; `glyphs` is null while none are being chosen. */
export function useSelection() {
  const dispatch = useAppDispatch();
  const [glyphs, setGlyphs] = useState<Glyph[] | null>(null);
  return useMemo(
    () => ({
      glyphs,
      begin: () => setGlyphs([]),
      end: () => setGlyphs(null),
      toggle(glyph: Glyph) {
        const chosen = glyphs ?? [];
        if (chosen.some(({ id }) => id === glyph.id)) setGlyphs(chosen.filter(({ id }) => id !== glyph.id));
        else if (chosen.length < COMPARE_MOST) setGlyphs([...chosen, glyph]);
        else dispatch(toasted(dictionary.selectHint));
      },
    }),
    [dispatch, glyphs],
  );
}

export type Selection = ReturnType<typeof useSelection>;
