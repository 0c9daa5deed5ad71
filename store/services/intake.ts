import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_SIDE } from '../model/corners';
import {
  focal35In,
  imageKindOf,
  MAX_PICKED_BYTES,
  PhotoError,
  type Photo,
  type Picked,
} from '../model/photo';

/** The manipulator turns the image upright as it loads it, and writes no metadata. */
export async function takeIn({ uri, exif }: Picked): Promise<Photo> {
  const file = new File(uri);
  if (file.size > MAX_PICKED_BYTES) throw new PhotoError('too-large');
  const kind = imageKindOf(await file.bytes());
  if (!kind) throw new PhotoError('not-image');

  const context = ImageManipulator.manipulate(uri);
  const upright = await context
    .renderAsync()
    .catch(() => Promise.reject(new PhotoError(kind === 'heic' ? 'heic' : 'damaged')));
  if (Math.max(upright.width, upright.height) > PHOTO_SIDE)
    context.resize(upright.width > upright.height ? { width: PHOTO_SIDE } : { height: PHOTO_SIDE });
  const reduced = await context.renderAsync();
  // A JPEG would turn transparent pixels black. In a PNG they last until the renderer lays them on paper.
  const opaque = kind === 'jpeg' || kind === 'heic';
  const saved = await reduced.saveAsync({
    format: opaque ? SaveFormat.JPEG : SaveFormat.PNG,
    compress: 0.93,
  });
  for (const native of [upright, reduced, context]) native.release();
  return {
    uri: saved.uri,
    extension: opaque ? 'jpg' : 'png',
    width: saved.width,
    height: saved.height,
    focal35: focal35In(exif),
  };
}
