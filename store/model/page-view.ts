import type { Box } from './glyph';
import { PAGE_PREVIEW_SIDE, PAGE_TILE_SIDE, type RubbingPage } from './library';
import { panBy, UNZOOMED, type Zoom, type ZoomLimits } from './zoom';

/** An image, and the part of the page that it covers. */
export interface Tile extends Box {
  url: string;
  /** Page pixels to one of its own. */
  step: number;
}

const longSideOf = ({ width, height }: RubbingPage) => Math.max(width, height);

export const previewOf = (page: RubbingPage): Tile => ({
  url: page.imageUrl,
  x: 0,
  y: 0,
  w: page.width,
  h: page.height,
  step: Math.max(1, longSideOf(page) / PAGE_PREVIEW_SIDE),
});

function tilesAt(page: RubbingPage, level: number, view: Box): Tile[] {
  const step = 2 ** level;
  if (!page.tileUrl || Math.ceil(longSideOf(page) / step) <= PAGE_PREVIEW_SIDE) return [];
  const side = PAGE_TILE_SIDE * step;
  const tiles: Tile[] = [];
  for (
    let row = Math.max(0, Math.floor(view.y / side));
    row * side < Math.min(page.height, view.y + view.h);
    row++
  ) {
    for (
      let column = Math.max(0, Math.floor(view.x / side));
      column * side < Math.min(page.width, view.x + view.w);
      column++
    ) {
      const url = page.tileUrl.replace('{level}-{column}-{row}', `${level}-${column}-${row}`);
      const [x, y] = [column * side, row * side];
      tiles.push({ url, x, y, w: Math.min(side, page.width - x), h: Math.min(side, page.height - y), step });
    }
  }
  return tiles;
}

/** The tiles that show a part of the page sharply at this many page pixels to a screen pixel; none if the preview does. */
export const tilesFor = (page: RubbingPage, view: Box, step: number): Tile[] =>
  step >= previewOf(page).step ? [] : tilesAt(page, Math.max(0, Math.floor(Math.log2(step))), view);

/** Every image that reading a page offline needs. */
export function imagesOf(page: RubbingPage): string[] {
  const whole = previewOf(page);
  const levels = Array.from({ length: Math.ceil(Math.log2(whole.step)) }, (_, level) => level);
  return [whole, ...levels.flatMap((level) => tilesAt(page, level, whole))].map(({ url }) => url);
}

/** Where boxes overlap, the one whose centre is nearest. */
export function markAt({ marks }: RubbingPage, x: number, y: number) {
  const away = (box: Box) => Math.hypot(box.x + box.w / 2 - x, box.y + box.h / 2 - y);
  return marks
    .filter((box) => x >= box.x && x <= box.x + box.w && y >= box.y && y <= box.y + box.h)
    .sort((a, b) => away(a) - away(b))[0];
}

export function parseBox(text: unknown): Box | undefined {
  const [x, y, w, h] = /^(\d+),(\d+),([1-9]\d*),([1-9]\d*)$/.exec(String(text))?.slice(1).map(Number) ?? [];
  return x === undefined || y === undefined || !w || !h ? undefined : { x, y, w, h };
}

/** A page wider than this is a handscroll. */
const HANDSCROLL = 2.5;
/** The share of the screen's width that a marked glyph is brought to. */
const MARK_SHARE = 0.3;

/** A marked glyph opens in the middle of the screen, and a handscroll at the right, where its writing begins. */
export function openingZoom(page: RubbingPage, limits: ZoomLimits, mark?: Box): Zoom {
  const { viewport, content, maxScale } = limits;
  const fitted = content.width / page.width;
  const capped = (scale: number) => ({ ...UNZOOMED, scale: Math.max(1, Math.min(maxScale, scale)) });
  if (mark) {
    const zoom = capped((MARK_SHARE * viewport.width) / (Math.max(mark.w, mark.h) * fitted));
    const points = fitted * zoom.scale;
    return panBy(
      zoom,
      (page.width / 2 - mark.x - mark.w / 2) * points,
      (page.height / 2 - mark.y - mark.h / 2) * points,
      limits,
    );
  }
  if (page.width <= HANDSCROLL * page.height) return UNZOOMED;
  const zoom = capped(viewport.height / content.height);
  const [first] = page.marks;
  const start = first ? first.x + 2 * first.w : page.width;
  return panBy(zoom, viewport.width / 2 - (start - page.width / 2) * fitted * zoom.scale, 0, limits);
}
