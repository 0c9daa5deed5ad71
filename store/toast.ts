import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Localized } from './model/language';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Localized | null,
  reducers: {
    toasted: (_, { payload }: PayloadAction<Localized>) => ({ ...payload }),
    toastEnded: () => null,
  },
});

export const { toasted, toastEnded } = toastSlice.actions;
