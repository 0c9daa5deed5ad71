import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { AppThunk, RootState } from '.';
import { WHOLE_IMAGE } from './model/corners';
import { UNEDITED } from './model/edit';
import { BARE_RECIPE, SEEDS } from './model/mount/recipe';
import type { Picked } from './model/photo';
import { projectFolder, type Project } from './model/project';
import { files } from './services/files';
import { takeIn } from './services/intake';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Record<string, Project>,
  reducers: {
    projectAdded(projects, { payload }: PayloadAction<Project>) {
      projects[payload.id] = payload;
    },
    projectChanged: {
      prepare: (id: string, changes: Partial<Project>) => ({
        payload: { id, changes: { ...changes, updatedAt: new Date().toISOString() } },
      }),
      reducer(projects, { payload }: PayloadAction<{ id: string; changes: Partial<Project> }>) {
        const project = projects[payload.id];
        if (project) Object.assign(project, payload.changes);
      },
    },
    projectRemoved(projects, { payload: id }: PayloadAction<string>) {
      delete projects[id];
    },
    /** At launch: whatever was being processed died with the app. */
    processingInterrupted(projects) {
      for (const project of Object.values(projects))
        if (project.state === 'processing') project.state = 'failed';
    },
  },
});

const { projectAdded, projectRemoved } = projectsSlice.actions;
export const { projectChanged, processingInterrupted } = projectsSlice.actions;

export const selectProject = ({ projects }: RootState, id: string): Project | undefined =>
  Object.hasOwn(projects, id) ? projects[id] : undefined;

/** Newest first. */
export const selectProjects = createSelector([(state: RootState) => state.projects], (projects) =>
  Object.values(projects).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
);

/** Each file gets a fresh name, so that no image cache shows an old one. */
export const freshPath = (id: string, name: string, extension: string) =>
  `${projectFolder(id)}/${name}-${nanoid(6)}.${extension}`;

function identity() {
  const now = new Date().toISOString();
  return { id: nanoid(12), createdAt: now, updatedAt: now };
}

/** Copies a photograph into a new project, and gives its id. */
export const startProject =
  (picked: Picked): AppThunk<Promise<string>> =>
  async (dispatch) => {
    const { uri, extension, width, height, focal35 } = await takeIn(picked);
    const born = identity();
    const sourcePath = freshPath(born.id, 'source', extension);
    await files.copyIn(uri, sourcePath);
    dispatch(
      projectAdded({
        ...born,
        title: '',
        sourcePath,
        sourceSize: { width, height },
        focal35,
        processedPath: null,
        exportPath: null,
        thumbnailPath: null,
        corners: WHOLE_IMAGE,
        ...UNEDITED,
        ...BARE_RECIPE,
        seed: Math.floor(Math.random() * SEEDS),
        state: 'draft',
        step: 'detect',
      }),
    );
    return born.id;
  };

/** The copy has files of its own, so either can be deleted. */
export const duplicateProject =
  (original: Project): AppThunk<Promise<void>> =>
  async (dispatch) => {
    const copy: Project = {
      ...original,
      ...identity(),
      state: original.state === 'processing' ? 'failed' : original.state,
    };
    try {
      for (const field of ['sourcePath', 'processedPath', 'exportPath', 'thumbnailPath'] as const) {
        const path = original[field];
        if (path) await files.copy(path, (copy[field] = path.replace(original.id, copy.id)));
      }
    } catch (error) {
      await files.remove(projectFolder(copy.id));
      throw error;
    }
    dispatch(projectAdded(copy));
  };

export const deleteProject =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch) => {
    dispatch(projectRemoved(id));
    return files.remove(projectFolder(id));
  };

export const removeFiles = (...paths: (string | null)[]) =>
  Promise.all(paths.map((path) => path && files.remove(path)));
