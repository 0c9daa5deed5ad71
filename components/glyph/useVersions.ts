import { useEffect, useMemo, useState } from 'react';
import { glyphsApi, useLookUpQuery, useMoreGlyphsMutation } from '../../store/glyphs';
import { useAppSelector } from '../../store/hooks';
import type { Glyph } from '../../store/model/glyph';
import { sectionsOf, type Lookup } from '../../store/model/lookup';
import type { Search } from '../../store/model/search';
import { selectSearch } from '../../store/search';

const holding = (glyph: Glyph, lookups: Lookup[] = []) =>
  lookups.find(({ page }) => page?.items.some(({ id }) => id === glyph.id));

/** The results that the glyph was opened from; for a link or a favourite, its character in its script. */
function useSearchBehind(glyph: Glyph): Search {
  const search = useAppSelector(selectSearch);
  const { data } = glyphsApi.endpoints.lookUp.useQueryState(search);
  const [behind] = useState(
    holding(glyph, data)
      ? search
      : { query: glyph.char, script: glyph.script, library: glyph.format, calligrapherId: null },
  );
  return behind;
}

/** The versions of a character, from the one that was opened, with further pages fetched before they are reached. */
export function useVersions(opened: Glyph) {
  const search = useSearchBehind(opened);
  const { currentData } = useLookUpQuery(search);
  const [fetchMore] = useMoreGlyphsMutation();
  const [glyph, setGlyph] = useState(opened);

  const lookup = holding(opened, currentData) ?? currentData?.[0];
  const sections = useMemo(() => (lookup?.page ? sectionsOf(lookup.page) : []), [lookup]);
  const listed = sections.flatMap(({ glyphs }) => glyphs);
  const versions = listed.some(({ id }) => id === opened.id) ? listed : [opened, ...listed];
  const index = versions.findIndex(({ id }) => id === glyph.id);

  const section = sections.find(({ glyphs }) => glyphs.slice(-3).some(({ id }) => id === glyph.id));
  const char = lookup?.char;
  useEffect(() => {
    if (char && section?.remaining)
      fetchMore({ search, char, script: section.script, offset: section.glyphs.length });
  }, [char, fetchMore, search, section]);

  return {
    glyph,
    show: setGlyph,
    previous: versions[index - 1],
    next: versions[index + 1],
    place: index + 1,
    total: versions.length + sections.reduce((sum, { remaining }) => sum + remaining, 0),
  };
}
