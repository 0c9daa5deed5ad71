import sharp from 'sharp';
import { imageKindOf } from '../../store/model/photo';
import { Refusal } from '../errors';
import type { Raster } from '../library/trace';

const MAX_MEGAPIXELS = 50;

const damaged = () => Promise.reject(new Refusal(422, 'damaged_image', 'The image is truncated or damaged.'));

/** Refuses a photograph by its first bytes and its header, before any of it is decoded. */
export async function checkPhoto(bytes: Uint8Array): Promise<void> {
  const kind = imageKindOf(bytes);
  if (!kind) throw new Refusal(415, 'not_an_image', 'The file is not an image. Send a JPEG, PNG or WebP.');
  if (kind === 'heic') throw new Refusal(415, 'heic', 'HEIC cannot be read. Send a JPEG, PNG or WebP.');
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal(413, 'too_many_pixels', `The image is over ${MAX_MEGAPIXELS} megapixels.`);
}

/** Upright, in sRGB, on white paper, and no longer than this. */
export async function decodePhoto(bytes: Uint8Array, longSide: number): Promise<Raster> {
  const { data, info } = await sharp(bytes, { failOn: 'error' })
    .autoOrient()
    .resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  return { data, width: info.width, height: info.height };
}
