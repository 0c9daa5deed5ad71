import { z } from 'zod';

export const Download = z.object({
  workId: z.string(),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  bytes: z.int().min(0),
  pagesDone: z.int().min(0),
});
export type Download = z.infer<typeof Download>;
