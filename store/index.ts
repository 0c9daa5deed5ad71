import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api } from './api';
import { downloadsSlice } from './downloads';
import { favouritesSlice } from './favourites';
import { membershipSlice } from './membership';
import { projectsSlice } from './projects';
import { recentsSlice } from './recents';
import { searchSlice } from './search';
import { settingsSlice } from './settings';
import { toastSlice } from './toast';

const reducer = combineSlices(
  api,
  downloadsSlice,
  favouritesSlice,
  membershipSlice,
  projectsSlice,
  recentsSlice,
  searchSlice,
  settingsSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof reducer>;

export const makeStore = (preloadedState?: Partial<RootState>) =>
  configureStore({
    reducer,
    preloadedState,
    // The development checks walk every outline and favourite on each action, which stalls Expo Go.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(api.middleware),
    // Replies are drawn as soon as they arrive, not a frame later.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });

export type AppStore = ReturnType<typeof makeStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
