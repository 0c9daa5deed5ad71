import { router } from 'expo-router';
import type { AppThunk } from '../../store';
import { glyphsKnown } from '../../store/glyphs';
import type { Glyph } from '../../store/model/glyph';

export const openGlyph =
  (glyph: Glyph): AppThunk =>
  (dispatch) => {
    dispatch(glyphsKnown([glyph]));
    router.push({ pathname: '/glyph/[id]', params: { id: glyph.id } });
  };

export const openCompare =
  (glyphs: Glyph[]): AppThunk =>
  (dispatch) => {
    dispatch(glyphsKnown(glyphs));
    router.push({ pathname: '/compare', params: { ids: glyphs.map(({ id }) => id).join() } });
  };
