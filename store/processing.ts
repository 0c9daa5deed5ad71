import type { AppThunk } from '.';
import { Detection, type Corners } from './model/corners';
import { UNEDITED } from './model/edit';
import { StorageFullError } from './model/failure';
import type { Project } from './model/project';
import { common } from './model/text/common';
import { freshPath, projectChanged, removeFiles, selectProject } from './projects';
import { backendUrl } from './services/backend';
import { files } from './services/files';
import { toasted } from './toast';

const DETECT_TIMEOUT_MS = 15_000;
export const PROCESS_TIMEOUT_MS = 30_000;

/** Not through RTK Query: neither a photograph nor its straightened copy belongs in the state. */
async function upload<Result>(
  route: string,
  path: string,
  fields: Record<string, string>,
  timeout: number,
  read: (reply: Response) => Promise<Result>,
) {
  const image = await files.blob(path);
  if (!image) throw new Error(`There is no file at ${path}`);
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('image', image);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);
  try {
    const reply = await fetch(backendUrl(route), { method: 'POST', body, signal: controller.signal });
    if (!reply.ok) throw new Error(`${route} answered ${reply.status}`);
    return await read(reply);
  } finally {
    clearTimeout(timer);
  }
}

/** Null when the backend is unsure, or out of reach. */
export const detectCorners = (sourcePath: string): Promise<Corners | null> =>
  upload(
    '/frame/detect',
    sourcePath,
    {},
    DETECT_TIMEOUT_MS,
    async (reply) => Detection.parse(await reply.json()).corners,
  ).catch(() => null);

const pastCrop = ({ step }: Project) => (step === 'mount' ? step : 'edit');

/** Has the sheet cut out and straightened. Gives whether it worked. */
export const processProject =
  (project: Project, corners: Corners): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const { id, sourcePath, focal35 } = project;
    dispatch(projectChanged(id, { corners, state: 'processing' }));
    const processedPath = freshPath(id, 'processed', 'jpg');
    try {
      const fields = { corners: JSON.stringify(corners), ...(focal35 && { focal35: String(focal35) }) };
      const image = await upload('/frame/process', sourcePath, fields, PROCESS_TIMEOUT_MS, (reply) =>
        reply.arrayBuffer(),
      );
      if (!selectProject(getState(), id)) return false;
      await files.write(processedPath, new Uint8Array(image));
    } catch (error) {
      if (error instanceof StorageFullError) dispatch(toasted(common.storageFull));
      dispatch(projectChanged(id, { state: 'failed' }));
      return false;
    }
    dispatch(
      projectChanged(id, {
        processedPath,
        state: 'draft',
        step: pastCrop(project),
        cropRect: UNEDITED.cropRect,
      }),
    );
    await removeFiles(project.processedPath);
    return true;
  };

export const skipProcessing =
  (project: Project): AppThunk =>
  (dispatch) => {
    dispatch(projectChanged(project.id, { processedPath: null, state: 'draft', step: pastCrop(project) }));
    removeFiles(project.processedPath);
  };
