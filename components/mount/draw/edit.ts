import type { SkImage } from '@shopify/react-native-skia';
import { frameOf, type Edit } from '../../../store/model/edit';
import { sampler, SK, type Kit, type Pixels } from './kit';

export const sizeOf = (image: SkImage) => ({ width: image.width(), height: image.height() });

/** The image turned, flipped and cropped, at its own resolution, with transparent pixels laid on white paper. */
export function editedPixels(kit: Kit, image: SkImage, edit: Edit): Pixels {
  const frame = frameOf(sizeOf(image), edit);
  const { x, y, w, h } = edit.cropRect;
  return kit.paint(
    Math.max(1, Math.round(w * frame.width)),
    Math.max(1, Math.round(h * frame.height)),
    (canvas, own) => {
      canvas.drawColor(kit.Skia.Color('#fff'), SK.source);
      // Whole pixels, so that an edit with no tilt copies the image exactly.
      canvas.translate(
        frame.width / 2 - Math.floor(x * frame.width),
        frame.height / 2 - Math.floor(y * frame.height),
      );
      canvas.scale(edit.flipH ? -1 : 1, edit.flipV ? -1 : 1);
      canvas.rotate(edit.rotation, 0, 0);
      canvas.translate(-image.width() / 2, -image.height() / 2);
      const paint = own(kit.Skia.Paint());
      paint.setShader(own(sampler(image)));
      canvas.drawPaint(paint);
    },
  );
}
