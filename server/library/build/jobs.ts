import type { Box } from '../../../store/model/glyph';
import type { RubbingPage } from '../../../store/model/library';

/** Raise it when tracing or cutting changes, so that what was made the old way is made again. */
export const RECIPE_VERSION = 1;

export type Job =
  /** A page with its boxes, or a file that is one glyph. */
  | { kind: 'image'; file: string; boxes: Box[] | null; hd: boolean }
  | { kind: 'typeface'; file: string; chars: string | null }
  | { kind: 'model-sheet'; file: string };

/** Images are named by their files in the depot. */
export interface MadeGlyph {
  outline?: string;
  cut?: string;
  width: number;
  height: number;
  quality: number;
  /** A typeface's characters are known only once it is opened. */
  char?: string;
  fault?: string;
}

export interface MadePage {
  preview: string;
  cover: string;
  tiles: string | null;
  width: number;
  height: number;
  marks?: RubbingPage['marks'];
}

export interface Made {
  glyphs: MadeGlyph[];
  page?: MadePage;
  fault?: string;
}

export interface Output {
  result: Made;
  files: [name: string, content: Uint8Array][];
}
