import type { AppThunk } from '.';
import type { Project } from './model/project';
import { freshPath, projectChanged, removeFiles } from './projects';
import { files } from './services/files';
import { savePicture } from './services/photos';

/**
 * Keeps an export with its project and adds it to the photo library. If either runs out of room it throws, and the
 * project is as it was. A refused permission still keeps the export, which can be shared from My works.
 */
export const saveExport =
  (
    project: Project,
    name: string,
    image: Uint8Array,
    thumbnail: Uint8Array,
  ): AppThunk<Promise<'saved' | 'denied'>> =>
  async (dispatch) => {
    const exportPath = freshPath(project.id, 'export', 'png');
    const thumbnailPath = freshPath(project.id, 'thumbnail', 'png');
    try {
      await files.write(exportPath, image);
      await files.write(thumbnailPath, thumbnail);
      const outcome = await savePicture(exportPath, name);
      dispatch(projectChanged(project.id, { exportPath, thumbnailPath, state: 'ready' }));
      removeFiles(project.exportPath, project.thumbnailPath);
      return outcome;
    } catch (error) {
      await removeFiles(exportPath, thumbnailPath);
      throw error;
    }
  };
