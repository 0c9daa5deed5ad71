import { PHOTO_SIDE } from '../model/corners';
import {
  focal35In,
  imageKindOf,
  MAX_PICKED_BYTES,
  PhotoError,
  type Photo,
  type Picked,
} from '../model/photo';

/** The browser turns the image upright and into sRGB as it decodes it, and a canvas writes no metadata. */
export async function takeIn({ uri }: Picked): Promise<Photo> {
  const blob = await (await fetch(uri)).blob();
  if (blob.size > MAX_PICKED_BYTES) throw new PhotoError('too-large');
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const kind = imageKindOf(bytes);
  if (!kind) throw new PhotoError('not-image');

  const bitmap = await createImageBitmap(blob).catch(() =>
    Promise.reject(new PhotoError(kind === 'heic' ? 'heic' : 'damaged')),
  );
  const scale = Math.min(1, PHOTO_SIDE / Math.max(bitmap.width, bitmap.height));
  const [width, height] = [Math.ceil(bitmap.width * scale - 0.5), Math.ceil(bitmap.height * scale - 0.5)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context || width === 0 || height === 0) throw new PhotoError('too-large');
  Object.assign(context, { fillStyle: '#fff', imageSmoothingQuality: 'high' });
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const { parse } = await import('exifr');
  const exif = await parse(bytes, ['FocalLengthIn35mmFormat']).catch(() => null);
  return {
    uri: canvas.toDataURL('image/jpeg', 0.95),
    extension: 'jpg',
    width,
    height,
    focal35: focal35In(exif),
  };
}
