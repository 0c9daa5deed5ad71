import { layoutMount, pixelsOf, type Layout } from '../../../store/model/mount/layout';
import { matColorOf } from '../../../store/model/mount/mats';
import type { Recipe } from '../../../store/model/mount/recipe';
import type { Rect } from '../../../store/model/mount/rect';
import { Brush } from './brush';
import { drawSheet } from './filter/sheet';
import type { Work } from './filter/work';
import { drawMoulding } from './frame/moulding';
import { drawScroll } from './frame/scroll';
import type { Kit, Pixels } from './kit';
import { drawCard } from './mat/card';
import { drawSilk, motifsFor, type Silk } from './mat/silk';
import { drawWall } from './wall';

function draw(brush: Brush, work: Work, layout: Layout, recipe: Recipe, silk?: Silk) {
  const { mat, frame } = layout;
  if (mat || frame) drawWall(brush, layout, recipe.wallColor);
  drawSheet(brush, work, layout, recipe);
  if (mat?.family === 'card') drawCard(brush, layout, mat, matColorOf(mat, recipe.matColorId));
  if (silk) for (const { role, rect } of layout.panels) drawSilk(brush, layout, silk, role, rect);
  if (frame?.kind === 'moulding') drawMoulding(brush, layout, frame);
  else if (frame && silk) drawScroll(brush, layout, frame, silk);
}

/**
 * Draws a mounted work with this long side, in pixels. `regionOf` picks a part of it, in centimetres. Thumbnails, the
 * preview and the export all come from here.
 */
export function renderMount(
  kit: Kit,
  work: Work,
  recipe: Recipe,
  longSide: number,
  regionOf = (layout: Layout): Rect => layout.canvas,
): Pixels {
  const layout = layoutMount(work.aspect, recipe);
  const region = regionOf(layout);
  const { width, height } = pixelsOf(region, longSide);
  const [across, down] = [region.width / width, region.height / height];
  const pixel = Math.max(region.width, region.height) / longSide;
  const { mat } = layout;
  const silk =
    mat?.family === 'silk'
      ? { mat, color: matColorOf(mat, recipe.matColorId), motifs: motifsFor(kit, mat, pixel) }
      : undefined;

  return kit.paint(width, height, (canvas, own, tile) => {
    canvas.scale(1 / across, 1 / down);
    canvas.translate(-region.x, -region.y);
    const view = {
      x: region.x + tile.x * across,
      y: region.y + tile.y * down,
      width: tile.width * across,
      height: tile.height * down,
    };
    draw(new Brush(kit, canvas, own, view, pixel, recipe.seed), work, layout, recipe, silk);
  });
}
