import path from 'node:path';
import type { Box } from '../../store/model/glyph';
import type { Calligrapher, LibraryStatus, Work } from '../../store/model/library';

/** The catalogue is written whole beside this file and renamed over it, so a reader never sees half of one. */
export const catalogueFile = (dataDir: string) => path.join(dataDir, 'catalogue.db');

/** Raise it when the tables or their contents change shape. */
export const CATALOGUE_VERSION = 1;

/**
 * `entries` holds each searchable character's results ready in order, with its variant forms merged in, as pairs of
 * 32-bit integers: a row of `glyphs`, and that glyph's work. So a look-up reads one entry and forty glyphs.
 */
export const CATALOGUE_TABLES = `
  PRAGMA user_version = ${CATALOGUE_VERSION};
  CREATE TABLE summary (json TEXT NOT NULL);
  CREATE TABLE glyphs (row INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL);
  CREATE TABLE entries (char TEXT PRIMARY KEY, vector BLOB NOT NULL, hd BLOB NOT NULL);
  CREATE TABLE pages (work TEXT PRIMARY KEY, json TEXT NOT NULL);`;

/** A written character, from which its vector and HD glyphs are made. */
export interface StoredGlyph {
  id: string;
  char: string;
  /** Its place in the summary's works. */
  work: number;
  pageIndex: number | null;
  box: Box | null;
  outline?: string;
  cut?: string;
  width: number;
  height: number;
}

export interface Summary extends Omit<LibraryStatus, 'building' | 'featured'> {
  /** Stands for all that it was built from; null while part is still to come. */
  sources: string | null;
  calligraphers: Calligrapher[];
  works: Work[];
  /** Rows of `glyphs`. */
  featured: number[];
  traced: number;
}

export const imageUrl = (name: string) => `/images/${name}`;
