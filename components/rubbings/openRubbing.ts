import { router } from 'expo-router';
import type { Box } from '../../store/model/glyph';

export function openRubbing(id: string, page?: number | null, mark?: Box | null): void {
  router.push({
    pathname: '/rubbing/[id]',
    params: { id, page, mark: mark ? [mark.x, mark.y, mark.w, mark.h].join() : undefined },
  });
}
