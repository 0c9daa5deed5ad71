import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '.';
import { selectIsVip } from './membership';
import { FREE_DOWNLOADS, type Download } from './model/download';

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {} as Record<string, Download>,
  reducers: {
    downloadQueued(downloads, { payload: workId }: PayloadAction<string>) {
      downloads[workId] = { workId, bytes: 0, pagesDone: 0, ...downloads[workId], state: 'queued' };
    },
    downloadChanged(downloads, { payload }: PayloadAction<Partial<Download> & { workId: string }>) {
      const download = downloads[payload.workId];
      if (download) Object.assign(download, payload);
    },
    downloadRemoved(downloads, { payload: workId }: PayloadAction<string>) {
      delete downloads[workId];
    },
  },
});

export const { downloadQueued, downloadChanged, downloadRemoved } = downloadsSlice.actions;

export const selectCanDownload = (state: RootState): boolean =>
  selectIsVip(state) || Object.keys(state.downloads).length < FREE_DOWNLOADS;

export const selectDownloadedBytes = (state: RootState): number =>
  Object.values(state.downloads).reduce((sum, { bytes }) => sum + bytes, 0);
