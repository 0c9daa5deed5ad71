import sharp from 'sharp';
import type { Corners, Detection } from '../../store/model/corners';
import { Refusal } from '../errors';
import { detect } from './detect';
import { straighten } from './straighten';

sharp.cache(false);

export interface Job {
  image: Uint8Array;
  /** Without them the job is to find them. */
  corners?: Corners;
  focal35?: number;
}

/** An error would lose its class on the way between threads. */
export type Outcome = { done: Detection | Uint8Array } | { refused: ConstructorParameters<typeof Refusal> };

export default async function work({ image, corners, focal35 }: Job): Promise<Outcome> {
  try {
    if (!corners) return { done: await detect(image) };
    const sheet = await straighten(image, corners, focal35);
    return {
      done: await sheet.jpeg({ quality: 93, chromaSubsampling: '4:4:4', optimiseCoding: false }).toBuffer(),
    };
  } catch (error) {
    if (error instanceof Refusal) return { refused: [error.statusCode, error.code, error.message] };
    throw error;
  }
}
