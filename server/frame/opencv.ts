import type * as OpenCv from '@techstark/opencv-js';
import type { Raster } from '../library/trace';

export type Cv = typeof OpenCv;

/** The package exports a promise of the library, which its types do not say. */
export const loadOpenCv = (): Promise<Cv> => module.require('@techstark/opencv-js');

/** Runs OpenCV on an image and gives what it leaves in `target`. Its matrices live outside the garbage collector. */
export function transformed(
  cv: Cv,
  { data, width, height }: Raster,
  run: (source: OpenCv.Mat, target: OpenCv.Mat) => void,
): Raster {
  const [source, target] = [new cv.Mat(height, width, cv.CV_8UC3), new cv.Mat()];
  try {
    source.data.set(data);
    run(source, target);
    return { data: target.data.slice(), width: target.cols, height: target.rows };
  } finally {
    source.delete();
    target.delete();
  }
}
