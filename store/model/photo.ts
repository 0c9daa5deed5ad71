export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
/** The app takes in larger files than the backend does, because it reduces them first. */
export const MAX_PICKED_BYTES = 100 * 1024 * 1024;

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  webp: /^RIFF....WEBP/s,
  heic: /^....ftyp(hei[cxms]|hev[cx]|m[is]f1)/s,
  other: /^(GIF8|BM|II\*\0|MM\0\*|....ftypavi[fs])/s,
};

export type ImageKind = keyof typeof SIGNATURES;

/** What an image is by its first bytes, whatever it is called; undefined for what is no image. */
export function imageKindOf(bytes: Uint8Array): ImageKind | undefined {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  return (Object.keys(SIGNATURES) as ImageKind[]).find((kind) => SIGNATURES[kind].test(start));
}

export type PhotoFault = 'not-image' | 'heic' | 'damaged' | 'too-large';

export class PhotoError extends Error {
  constructor(readonly fault: PhotoFault) {
    super(fault);
  }
}

/** What a camera or a picker gives. */
export interface Picked {
  uri: string;
  exif?: Record<string, unknown> | null;
}

/** A picked photograph made upright, reduced, and stripped of its metadata. */
export interface Photo {
  uri: string;
  extension: 'jpg' | 'png';
  width: number;
  height: number;
  focal35: number | null;
}

export const FOCAL_RANGE = { min: 8, max: 600 };

/** iOS, Android and exifr each have their own name for the tag. */
export function focal35In(exif: Picked['exif']): number | null {
  const focal = Number(
    exif?.FocalLenIn35mmFilm ?? exif?.FocalLengthIn35mmFilm ?? exif?.FocalLengthIn35mmFormat,
  );
  return focal >= FOCAL_RANGE.min && focal <= FOCAL_RANGE.max ? focal : null;
}
