import sharp, { type Sharp } from 'sharp';
import { PHOTO_SIDE, type Corners } from '../../store/model/corners';
import type { Raster } from '../library/trace';
import { between, distance, sheetBehind, sidesOf, type Quad, type Vector } from './geometry';
import { colorAt, medianColor } from './judge';
import { loadOpenCv, transformed } from './opencv';
import { decodePhoto } from './photo';

/** What is cut from an edge at least and at most, as shares of the sheet's mean side. */
const TRIM = { least: 0.003, most: 0.015 };
const PROBES = 120;

/** Paper is never quite straight, so this looks inwards from an edge for the depth at which the desk no longer shows. */
function sliverDepth(sheet: Raster, from: Vector, to: Vector, inwards: Vector): number {
  const span = Math.min(Math.sqrt(sheet.width * sheet.height), 1.3 * Math.min(sheet.width, sheet.height));
  const [least, most] = [Math.ceil(TRIM.least * span), Math.ceil(TRIM.most * span)];
  const rowAt = (depth: number) =>
    Array.from({ length: PROBES }, (_, at) => between(from, to, 0.04 + (0.92 * at) / PROBES)).map(([x, y]) =>
      colorAt(sheet, [x + depth * inwards[0], y + depth * inwards[1]]),
    );
  const inner = rowAt(most + least);
  const paper = inner.map((_, at) => medianColor(inner.slice(Math.max(0, at - 6), at + 7)));
  const foreign = (depth: number) =>
    rowAt(depth).filter(
      (color, at) => Math.hypot(...color.map((value, channel) => value - paper[at]![channel]!)) > 36,
    ).length;
  // Strokes that run off the edge are as many further in.
  const strokes = 1.3 * foreign(most) + 1;
  let depth = 0;
  while (depth < most - least && foreign(depth) > strokes) depth++;
  return depth + least;
}

/** The sheet within the corners, flat, in its true proportions, and with no desk along its edges. */
export async function straighten(bytes: Uint8Array, corners: Corners, focal35?: number): Promise<Sharp> {
  const [cv, photo] = await Promise.all([loadOpenCv(), decodePhoto(bytes, PHOTO_SIDE)]);
  const quad = corners.map(([x, y]) => [x * photo.width, y * photo.height]) as Quad;
  const { aspect } = sheetBehind(quad, photo.width, photo.height, focal35);
  const [top = 0, right = 0, bottom = 0, left = 0] = sidesOf(quad).map(([from, to]) => distance(from, to));
  const tall = Math.min(
    Math.max(left, right, Math.max(top, bottom) / aspect),
    PHOTO_SIDE / Math.max(1, aspect),
  );
  const [width, height] = [Math.max(1, Math.round(tall * aspect)), Math.max(1, Math.round(tall))];
  const flat: Quad = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];

  const sheet = transformed(cv, photo, (source, target) => {
    // OpenCV puts whole numbers at the centres of pixels.
    const [from, to] = [quad, flat].map((points) =>
      cv.matFromArray(
        4,
        1,
        cv.CV_32FC2,
        points.flat().map((value) => value - 0.5),
      ),
    );
    const warp = cv.getPerspectiveTransform(from!, to!);
    cv.warpPerspective(
      source,
      target,
      warp,
      new cv.Size(width, height),
      cv.INTER_LINEAR,
      cv.BORDER_REPLICATE,
    );
    for (const matrix of [from, to, warp]) matrix?.delete();
  });

  const inwards: Vector[] = [
    [0, 1],
    [-1, 0],
    [0, -1],
    [1, 0],
  ];
  const [up = 0, east = 0, down = 0, west = 0] = sidesOf(flat).map(([from, to], side) => {
    // A side on the photograph's own border has no desk beyond it.
    const [a, b] = sidesOf(corners)[side]!;
    const onBorder = [0, 1].some((axis) => a[axis] === b[axis] && a[axis]! % 1 === 0);
    return onBorder || Math.min(width, height) < 32 ? 0 : sliverDepth(sheet, from, to, inwards[side]!);
  });
  const region = { left: west, top: up, width: width - west - east, height: height - up - down };
  return sharp(sheet.data, { raw: { width, height, channels: 3 } }).extract(region);
}
