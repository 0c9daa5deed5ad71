import { useEffect, useState } from 'react';
import { PixelRatio } from 'react-native';
import { cornerOf, type Layout } from '../../store/model/mount/layout';
import type { Recipe } from '../../store/model/mount/recipe';
import type { Rect } from '../../store/model/mount/rect';
import { kit } from './appKit';
import type { Work } from './draw/filter/work';
import type { Pixels } from './draw/kit';
import { renderMount } from './draw/mount';

function middleOf({ work }: Layout): Rect {
  const side = Math.min(work.width, work.height, 0.55 * Math.max(work.width, work.height));
  return { x: (work.width - side) / 2, y: (work.height - side) / 2, width: side, height: side };
}

const VIEWS = { whole: undefined, middle: middleOf, corner: cornerOf };
export type ThumbnailView = keyof typeof VIEWS;

/** A change of recipe is drawn in the preview first; thumbnails follow after this, one to a turn of the event loop. */
const AFTER_PREVIEW_MS = 120;
const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function drawNext() {
  const [next] = waiting;
  if (!next) return;
  waiting.delete(next);
  next();
  timer = setTimeout(drawNext, 0);
}

/** Keeps its last picture until the next is drawn. */
export function useThumbnail(
  work: Work,
  recipe: Recipe,
  view: ThumbnailView,
  side: number,
): Pixels | undefined {
  const [pixels, setPixels] = useState<Pixels>();
  const key = JSON.stringify(recipe);
  useEffect(() => {
    const draw = () =>
      setPixels(renderMount(kit, work, JSON.parse(key), Math.round(side * PixelRatio.get()), VIEWS[view]));
    waiting.add(draw);
    clearTimeout(timer);
    timer = setTimeout(drawNext, AFTER_PREVIEW_MS);
    return () => void waiting.delete(draw);
  }, [key, side, view, work]);
  return pixels;
}
