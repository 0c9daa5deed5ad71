import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '.';
import {
  favouriteFolder,
  favouriteId,
  favouritePicturePath,
  favouriteRecordPath,
  type Favourite,
} from './model/favourite';
import type { Glyph } from './model/glyph';
import type { Work } from './model/library';
import { saveFailure } from './model/text/common';
import { downloadImage } from './services/download';
import { files } from './services/files';
import { toasted } from './toast';

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: {} as Record<string, Favourite>,
  reducers: {
    starred(favourites, { payload }: PayloadAction<Favourite>) {
      favourites[payload.id] = payload;
    },
    unstarred(favourites, { payload }: PayloadAction<string>) {
      delete favourites[payload];
    },
  },
});

const { starred, unstarred } = favouritesSlice.actions;

export type Starrable = { kind: 'glyph'; record: Glyph } | { kind: 'work'; record: Work };

export const selectIsFavourite = (state: RootState, kind: Favourite['kind'], refId: string): boolean =>
  favouriteId(kind, refId) in state.favourites;

/** Newest first. */
export const selectFavourites = createSelector(
  [(state: RootState) => state.favourites, (_: RootState, kind: Favourite['kind']) => kind],
  (favourites, kind) =>
    Object.values(favourites)
      .filter((favourite) => favourite.kind === kind)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

function pictureOf(item: Starrable): string {
  if (item.kind === 'work') return item.record.coverUrl;
  return item.record.outline ? '' : item.record.assetUrl;
}

export const toggleFavourite =
  (item: Starrable): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { kind, record } = item;
    const id = favouriteId(kind, record.id);
    if (selectIsFavourite(getState(), kind, record.id)) {
      dispatch(unstarred(id));
      return files.remove(favouriteFolder(kind, record.id));
    }
    try {
      await files.write(favouriteRecordPath(kind, record.id), JSON.stringify(record));
    } catch (error) {
      dispatch(toasted(saveFailure(error)));
      return;
    }
    dispatch(starred({ id, kind, refId: record.id, createdAt: new Date().toISOString() }));
    const picture = pictureOf(item);
    // Starred while offline, it has no copy of its picture, and shows the backend's.
    if (picture) await downloadImage(picture, favouritePicturePath(kind, record.id)).catch(() => {});
  };
