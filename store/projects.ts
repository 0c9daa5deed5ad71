import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Project } from './model/project';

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
  },
});

export const { projectAdded, projectChanged } = projectsSlice.actions;
