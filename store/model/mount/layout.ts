import { FRAMES, type Frame, type Scroll } from './frames';
import { itemOf } from './item';
import { MATS, PLAIN_SILK, type Mat } from './mats';
import type { Recipe } from './recipe';
import { around, grown, type Rect } from './rect';
import { suggestedSheetCm } from './sheets';
import { windowRound, type Window } from './window';

/** A piece of silk. Later ones lie over earlier ones. */
export interface Panel {
  role: 'surround' | 'head' | 'divider' | 'brocade' | 'edging' | 'ribbon';
  rect: Rect;
}

export interface Rod {
  /** A stave or roller is wrapped in the mount's silk. */
  role: 'stave' | 'roller' | 'knob';
  rect: Rect;
}

/** In centimetres, with the work's top left corner at the origin. */
export interface Layout {
  work: Rect;
  window: Window;
  mat: Mat | undefined;
  frame: Frame | undefined;
  /** The mat's outer edge; the work's own where there is none. */
  board: Rect;
  /** The mat's narrowest border. */
  border: number;
  panels: Panel[];
  face: number;
  rods: Rod[];
  /** From the stave over a hook and back. */
  cord: [number, number][];
  /** The finished piece, without its cord. */
  finished: Rect;
  canvas: Rect;
  /** Small works take smaller fittings: 1 for a sheet of everyday size. */
  gauge: number;
}

const HEAD_SHARE = 0.6;

/** How far the mount runs past the window before it and after it, along its length. */
function endsOf(
  mat: Mat,
  scroll: Scroll | undefined,
  length: number,
  across: number,
  side: number,
  upright: boolean,
): [number, number] {
  if (scroll?.kind === 'hanging') {
    const both = Math.max(0.5 * length, 0.85 * across, 4 * side);
    return [HEAD_SHARE * both, (1 - HEAD_SHARE) * both];
  }
  if (scroll) return [Math.max(0.16 * length, 2.4 * side), Math.max(0.16 * length, 2.4 * side)];
  if (mat.family === 'card') return [side, upright ? 1.15 * side : side];
  if (!upright) return [2 * side, 2 * side];
  // A square is mounted nearly square, but still heavier at the head.
  const both = side * (mat.mount === 'one-colour' ? Math.min(4, Math.max(2.6, (2.2 * length) / across)) : 4);
  return [HEAD_SHARE * both, (1 - HEAD_SHARE) * both];
}

function panelsOf(
  mat: Mat,
  board: Rect,
  window: Window,
  upright: boolean,
  gauge: number,
  ribbons: boolean,
): Panel[] {
  if (mat.family === 'card') return [];
  const { bounds } = window;
  const [start, length] = upright ? (['y', 'height'] as const) : (['x', 'width'] as const);
  const [beside, breadth] = upright ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const head = bounds[start] - board[start];
  const foot = board[length] - bounds[length] - head;
  const band = (role: Panel['role'], of: Rect, from: number, size: number): Panel => ({
    role,
    rect: { ...of, [start]: from, [length]: size },
  });
  /** A band at each end, between two shares of the way from the window to the edge. */
  const pair = (role: Panel['role'], near: number, far: number, of = board) => [
    band(role, of, bounds[start] - far * head, (far - near) * head),
    band(role, of, bounds[start] + bounds[length] + near * foot, (far - near) * foot),
  ];
  const panels: Panel[] = [{ role: 'surround', rect: board }];
  const headFrom = mat.mount === 'one-colour' ? 0.3 : 0.36;
  if (mat.mount !== 'one-colour') panels.push(...pair('head', headFrom, 1));
  if (mat.mount === 'xuanhe') panels[0] = { role: 'divider', rect: board };
  if (mat.brocade && window.shape === 'rectangle') {
    const size = Math.min(1.5 * gauge, 0.3 * foot);
    panels.push(
      band('brocade', bounds, bounds[start] - size, size),
      band('brocade', bounds, bounds[start] + bounds[length], size),
    );
  }
  if (ribbons || (mat.mount === 'xuanhe' && upright)) {
    const size = Math.min(2 * gauge, board.width / 22);
    for (const third of [1 / 3, 2 / 3]) {
      panels.push({
        role: 'ribbon',
        rect: {
          x: board.x + third * board.width - size / 2,
          y: board.y,
          width: size,
          height: (1 - headFrom) * head,
        },
      });
    }
  }
  const edge = Math.min(0.018 * bounds[breadth], 0.5 * (bounds[beside] - board[beside]));
  if (mat.mount === 'xuanhe' && edge > 0) {
    for (const from of [board[beside], board[beside] + board[breadth] - edge])
      panels.push({ role: 'edging', rect: { ...board, [beside]: from, [breadth]: edge } });
  }
  return panels;
}

function fittingsOf(
  scroll: Scroll,
  { x, y, width, height }: Rect,
  gauge: number,
): Pick<Layout, 'rods' | 'cord'> {
  const stave = 1.5 * gauge;
  if (scroll.kind === 'horizontal') {
    const rod = (left: number): Rod => ({ role: 'stave', rect: { x: left, y, width: 1.3 * stave, height } });
    return { rods: [rod(x - 1.3 * stave), rod(x + width)], cord: [] };
  }
  const roller = { x, y: y + height, width, height: 3.2 * gauge };
  const knob = (left: number): Rod => ({
    role: 'knob',
    rect: { x: left, y: roller.y - 0.1 * gauge, width: 3.8 * gauge, height: 3.4 * gauge },
  });
  const top = y - stave;
  const hook = top - Math.min(0.14 * width, 9 * gauge);
  return {
    rods: [
      { role: 'stave', rect: { x, y: top, width, height: stave } },
      { role: 'roller', rect: roller },
      ...(scroll.knobs ? [knob(x - 3.8 * gauge), knob(x + width)] : []),
    ],
    cord: [
      [x + 0.14 * width, top],
      [x + 0.33 * width, top],
      [x + width / 2, hook],
      [x + 0.67 * width, top],
      [x + 0.86 * width, top],
    ],
  };
}

/** Where everything lies, for a work of this width over height. */
export function layoutMount(aspect: number, recipe: Recipe): Layout {
  const long = recipe.sheetCm ?? suggestedSheetCm(aspect);
  const work = { x: 0, y: 0, width: long * Math.min(1, aspect), height: long * Math.min(1, 1 / aspect) };
  const gauge = Math.min(1.2, Math.max(0.4, Math.sqrt(Math.sqrt(work.width * work.height) / 56)));
  const frame = itemOf(FRAMES, recipe.frameId);
  const scroll = frame?.kind === 'moulding' ? undefined : frame;
  const chosen = recipe.matWidthPct > 0 ? itemOf(MATS, recipe.matId) : undefined;
  // A scroll is made of silk, so without a mat it still has a plain head and foot.
  const mat = scroll && chosen?.family !== 'silk' ? PLAIN_SILK : chosen;
  const window = windowRound(work, chosen ? recipe.window : 'rectangle');
  const { bounds } = window;
  const border = chosen ? (recipe.matWidthPct / 100) * Math.min(bounds.width, bounds.height) : 0;
  const upright = scroll
    ? scroll.kind === 'hanging'
    : mat?.family === 'card' || bounds.width < 1.15 * bounds.height;

  let board = bounds;
  if (mat) {
    const [length, across] = upright ? [bounds.height, bounds.width] : [bounds.width, bounds.height];
    const [before, after] = endsOf(mat, scroll, length, across, border, upright);
    board = upright
      ? grown(bounds, border, before, border, after)
      : grown(bounds, before, border, after, border);
  }
  const face = frame?.kind === 'moulding' ? Math.min(4, Math.max(1.5, frame.faceCm * gauge)) : 0;
  const { rods, cord } = scroll ? fittingsOf(scroll, board, gauge) : { rods: [], cord: [] };
  const finished = around([grown(board, face), ...rods.map(({ rect }) => rect)]);
  const hung = around([finished, ...cord.map(([x, y]) => ({ x, y, width: 0, height: 0 }))]);
  const margin = frame || mat ? 0.11 * Math.sqrt(finished.width * finished.height) : 0;
  return {
    work,
    window,
    mat,
    frame,
    board,
    border,
    panels: mat ? panelsOf(mat, board, window, upright, gauge, !!scroll?.ribbons) : [],
    face,
    rods,
    cord,
    finished,
    canvas: grown(hung, margin, cord.length > 0 ? 0.6 * margin : margin, margin, margin),
    gauge,
  };
}

/** The pixels of a picture of the region with this long side. */
export function pixelsOf({ width, height }: { width: number; height: number }, longSide: number) {
  const scale = longSide / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** A square close-up of the corner where the frame, the mat and the work meet, or of a scroll's roller. */
export function cornerOf({ finished, board, window, face, frame, border }: Layout): Rect {
  if (frame?.kind === 'hanging') {
    const side = Math.min(
      finished.width,
      1.5 * (finished.y + finished.height - window.bounds.y - window.bounds.height),
    );
    return {
      x: finished.x - 0.12 * side,
      y: finished.y + finished.height - 0.88 * side,
      width: side,
      height: side,
    };
  }
  const reach = Math.max(window.bounds.x - finished.x, window.bounds.y - finished.y, border, face);
  const side = reach > 0 ? 1.65 * reach : 0.3 * Math.min(board.width, board.height);
  const wall = reach > 0 ? 0.1 * side : 0;
  return { x: finished.x - wall, y: finished.y - wall, width: side, height: side };
}
