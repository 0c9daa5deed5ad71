import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { RECENT_LIMIT, type RecentSearch } from './model/search';

export const recentsSlice = createSlice({
  name: 'recents',
  initialState: [] as RecentSearch[],
  reducers: {
    searchRemembered: (recents, { payload }: PayloadAction<RecentSearch>) =>
      [payload, ...recents.filter(({ query }) => query !== payload.query)].slice(0, RECENT_LIMIT),
    recentsCleared: () => [],
  },
});

export const { searchRemembered, recentsCleared } = recentsSlice.actions;
