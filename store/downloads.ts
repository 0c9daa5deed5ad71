import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Download } from './model/download';

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {} as Record<string, Download>,
  reducers: {
    downloadQueued(downloads, { payload: workId }: PayloadAction<string>) {
      downloads[workId] = { workId, state: 'queued', bytes: 0, pagesDone: 0 };
    },
  },
});
