import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import type { RootState } from '.';
import { languageOf, type Language } from './model/language';
import { DEFAULT_SETTINGS, type Settings } from './model/settings';

const deviceLanguage = languageOf(getLocales().map((locale) => locale.languageTag));

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectLanguage = (state: RootState): Language => state.settings.language ?? deviceLanguage;
