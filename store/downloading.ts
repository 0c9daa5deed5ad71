import type { AppThunk } from '.';
import { readJson } from './api';
import { downloadChanged, downloadQueued, downloadRemoved, selectCanDownload } from './downloads';
import { downloadFolder, downloadImagePath, downloadRecordPath } from './model/download';
import { StorageFullError } from './model/failure';
import { Rubbing } from './model/library';
import { imagesOf } from './model/page-view';
import { common, saveFailure } from './model/text/common';
import { downloadImage } from './services/download';
import { files } from './services/files';
import { toasted } from './toast';

/** Downloads take turns, and so does the freeing of their files, so that none is written after its removal. */
let queue = Promise.resolve();
const inTurn = (task: () => Promise<void>) => (queue = queue.then(task).catch(() => {}));

/** Fetches whatever of a work is not yet stored. */
const carryOn =
  (workId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const stateIs = (state: string) => getState().downloads[workId]?.state === state;
    if (!stateIs('queued')) return;
    dispatch(downloadChanged({ workId, state: 'downloading' }));
    try {
      const rubbing = await readJson(downloadRecordPath(workId), Rubbing);
      if (!rubbing) throw new Error('The download has lost its record');
      let bytes = 0;
      for (const [index, page] of rubbing.pages.entries()) {
        for (const url of index === 0 ? [rubbing.work.coverUrl, ...imagesOf(page)] : imagesOf(page)) {
          if (!stateIs('downloading')) return;
          const path = downloadImagePath(workId, url);
          bytes += (await files.size(path)) ?? (await downloadImage(url, path));
          dispatch(downloadChanged({ workId, bytes, pagesDone: index }));
        }
      }
      if (stateIs('downloading'))
        dispatch(downloadChanged({ workId, state: 'done', pagesDone: rubbing.pages.length }));
    } catch (error) {
      if (error instanceof StorageFullError) dispatch(toasted(common.storageFull));
      if (stateIs('downloading')) dispatch(downloadChanged({ workId, state: 'failed' }));
    }
  };

export const retryDownload =
  (workId: string): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(downloadQueued(workId));
    return inTurn(() => dispatch(carryOn(workId)));
  };

export const startDownload =
  (rubbing: Rubbing): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { id } = rubbing.work;
    if (!selectCanDownload(getState())) return;
    try {
      await files.write(downloadRecordPath(id), JSON.stringify(rubbing));
    } catch (error) {
      return void dispatch(toasted(saveFailure(error)));
    }
    await dispatch(retryDownload(id));
  };

export const removeDownload =
  (workId: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    dispatch(downloadRemoved(workId));
    return inTurn(async () => {
      if (!getState().downloads[workId]) await files.remove(downloadFolder(workId));
    });
  };

/** At launch, and when the connection is back. What is already stored is not fetched again. */
export const resumeDownloads = (): AppThunk => (dispatch, getState) => {
  for (const { workId, state } of Object.values(getState().downloads))
    if (state !== 'done') dispatch(retryDownload(workId));
};
