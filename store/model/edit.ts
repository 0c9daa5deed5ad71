import { z } from 'zod';

const Fraction = z.number().min(0).max(1);
export const CropRect = z.object({ x: Fraction, y: Fraction, w: Fraction, h: Fraction });
export type CropRect = z.infer<typeof CropRect>;

/** Applied afresh to the processed image, or to the source where there is none: turned, then flipped, then cropped. */
export const Edit = z.object({
  rotation: z.number(),
  flipH: z.boolean(),
  flipV: z.boolean(),
  cropRect: CropRect,
});
export type Edit = z.infer<typeof Edit>;

export const UNEDITED: Edit = {
  rotation: 0,
  flipH: false,
  flipV: false,
  cropRect: { x: 0, y: 0, w: 1, h: 1 },
};
export const MAX_TILT = 15;
/** Short side to long side. */
export const CROP_RATIOS = [
  [1, 1],
  [3, 4],
  [2, 3],
  [1, 2],
  [1, 3],
  [1, 4],
] as const;
const LEAST_CROP = 0.06;

interface Size {
  width: number;
  height: number;
}

const quartersOf = ({ rotation }: Edit) => Math.round(rotation / 90);
/** A mirror shows a turn the other way round. */
const handedness = ({ flipH, flipV }: Edit) => (flipH === flipV ? 1 : -1);

/** The fine rotation, clockwise as the maker sees it. */
export const tiltOf = (edit: Edit): number => handedness(edit) * (edit.rotation - 90 * quartersOf(edit)) + 0;

export const tilted = (edit: Edit, degrees: number): Edit => ({
  ...edit,
  rotation: 90 * quartersOf(edit) + handedness(edit) * degrees,
});

/** A quarter turn clockwise of what the maker sees. */
export function turned({ rotation, flipH, flipV, cropRect: { x, y, w, h } }: Edit): Edit {
  return {
    rotation: ((rotation + 135) % 360) - 45,
    flipH: flipV,
    flipV: flipH,
    cropRect: { x: Math.max(0, 1 - y - h), y: x, w: h, h: w },
  };
}

export function flipped(edit: Edit, axis: 'flipH' | 'flipV'): Edit {
  const { x, y, w, h } = edit.cropRect;
  const cropRect =
    axis === 'flipH' ? { x: Math.max(0, 1 - x - w), y, w, h } : { x, y: Math.max(0, 1 - y - h), w, h };
  return { ...edit, [axis]: !edit[axis], cropRect };
}

/** The largest upright frame of the turned image's shape that has no empty corner, in the image's pixels. */
export function frameOf(image: Size, edit: Edit): Size {
  const [width, height] =
    quartersOf(edit) % 2 === 0 ? [image.width, image.height] : [image.height, image.width];
  const angle = (Math.abs(tiltOf(edit)) * Math.PI) / 180;
  const shrink = Math.cos(angle) + Math.sin(angle) * Math.max(width / height, height / width);
  return { width: width / shrink, height: height / shrink };
}

/** The largest centred crop of this width over height. */
export function cropOfRatio(frame: Size, ratio: number): CropRect {
  const shape = (ratio * frame.height) / frame.width;
  const [w, h] = [Math.min(1, shape), Math.min(1, 1 / shape)];
  return { x: (1 - w) / 2, y: (1 - h) / 2, w, h };
}

const within = (value: number, low: number, high: number) => Math.min(high, Math.max(low, value));

export const movedCrop = (crop: CropRect, dx: number, dy: number): CropRect => ({
  ...crop,
  x: within(crop.x + dx, 0, 1 - crop.w),
  y: within(crop.y + dy, 0, 1 - crop.h),
});

/** Drags one corner, counted clockwise from the top left, while the opposite one stays. */
export function resizedCrop(
  crop: CropRect,
  corner: number,
  dx: number,
  dy: number,
  keepShape: boolean,
): CropRect {
  const [right, below] = [corner === 1 || corner === 2, corner >= 2];
  const [roomX, roomY] = [right ? 1 - crop.x : crop.x + crop.w, below ? 1 - crop.y : crop.y + crop.h];
  let w = within(crop.w + (right ? dx : -dx), Math.min(LEAST_CROP, crop.w), roomX);
  let h = within(crop.h + (below ? dy : -dy), Math.min(LEAST_CROP, crop.h), roomY);
  if (keepShape) {
    const scale = Math.min((w / crop.w + h / crop.h) / 2, roomX / crop.w, roomY / crop.h);
    [w, h] = [crop.w * scale, crop.h * scale];
  }
  return {
    x: right ? crop.x : Math.max(0, roomX - w),
    y: below ? crop.y : Math.max(0, roomY - h),
    w: Math.min(1, w),
    h: Math.min(1, h),
  };
}
