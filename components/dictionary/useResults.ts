import { useEffect, useState } from 'react';
import { pruneKeptLookups, useLookUpQuery } from '../../store/glyphs';
import { useAppDispatch } from '../../store/hooks';
import type { Lookup } from '../../store/model/lookup';
import type { Search } from '../../store/model/search';
import { searchRemembered } from '../../store/recents';

/** A reply this quick replaces the last results directly, which reuses their tiles and shows no flash of a spinner. */
const PATIENCE_MS = 200;

/** The results to show for a search, with the search that they answer. One that is answered is remembered. */
export function useResults(search: Search) {
  const dispatch = useAppDispatch();
  const { currentData, error, isFetching, refetch } = useLookUpQuery(search, { skip: !search.query });
  const [results, setResults] = useState<{ search: Search; lookups: Lookup[] }>();
  if (currentData && currentData !== results?.lookups) setResults({ search, lookups: currentData });

  const found = currentData !== undefined;
  useEffect(() => {
    if (!found) {
      const timer = setTimeout(() => setResults(undefined), PATIENCE_MS);
      return () => clearTimeout(timer);
    }
    dispatch(searchRemembered({ ...search, searchedAt: new Date().toISOString() }));
    dispatch(pruneKeptLookups());
  }, [dispatch, found, search]);

  return { results: search.query ? results : undefined, error: isFetching ? undefined : error, refetch };
}
