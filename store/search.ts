import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '.';
import type { Format, ScriptChoice } from './model/glyph';
import { cleanQuery } from './model/query';
import type { Search } from './model/search';
import { settingsChanged } from './settings';

interface SearchState {
  /** As it was submitted. */
  text: string;
  script: ScriptChoice;
  /** Null until the user leaves the default library. */
  library: Format | null;
  calligrapherId: string | null;
}

const initialState: SearchState = { text: '', script: 'all', library: null, calligrapherId: null };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searched: (search, { payload }: PayloadAction<Partial<SearchState>>) => ({ ...search, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(settingsChanged, (search, { payload }) => {
      if (payload.defaultLibrary) search.library = null;
    }),
});

export const { searched } = searchSlice.actions;

export const selectSearch = createSelector(
  [(state: RootState) => state.search, (state: RootState) => state.settings.defaultLibrary],
  ({ text, script, library, calligrapherId }, defaultLibrary): Search => ({
    query: cleanQuery(text).chars.join(''),
    script,
    library: library ?? defaultLibrary,
    calligrapherId,
  }),
);
