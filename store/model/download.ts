import { z } from 'zod';

export const Download = z.object({
  workId: z.string(),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  bytes: z.int().min(0),
  pagesDone: z.int().min(0),
});
export type Download = z.infer<typeof Download>;

export const FREE_DOWNLOADS = 3;

export const downloadFolder = (workId: string) => `downloads/${workId}`;
export const downloadRecordPath = (workId: string) => `${downloadFolder(workId)}/rubbing.json`;
/** An image keeps its content hash as its name. */
export const downloadImagePath = (workId: string, url: string) =>
  `${downloadFolder(workId)}/${url.split('/').pop()}`;
