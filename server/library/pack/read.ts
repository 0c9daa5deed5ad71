import fs from 'node:fs';
import path from 'node:path';
import type { Config } from '../../config';
import { readTable, tableFile } from './csv';
import type { Fault, Lined, Table } from './rows';

export type Pack = { id: string; folder: string; faults: Fault[] } & { [Name in Table]: Lined<Name>[] };

/** A pack's rows that are sound and that refer to rows which exist, and a fault for each of the others. */
export function readPack(folder: string): Pack {
  const faults: Fault[] = [];

  function sound<Name extends Table>(
    table: Name,
    keyOf: (row: Lined<Name>) => string,
    lacks?: (row: Lined<Name>) => string | false,
  ) {
    const unreadable = faults.some(({ fatal }) => fatal);
    const kept = new Map<string, Lined<Name>>();
    for (const row of readTable(folder, table, faults)) {
      const twin = kept.get(keyOf(row));
      const cause = twin ? `repeats line ${twin.line}` : lacks?.(row);
      if (!cause) kept.set(keyOf(row), row);
      else if (!unreadable) faults.push({ file: tableFile(folder, table), line: row.line, cause });
    }
    return kept;
  }

  const calligraphers = sound('calligraphers', ({ id }) => id);
  const works = sound(
    'works',
    ({ id }) => id,
    ({ calligrapher }) =>
      !calligraphers.has(calligrapher) && `calligrapher "${calligrapher}" is not in calligraphers.csv`,
  );
  const noWork = (work: string) => !works.has(work) && `work "${work}" is not in works.csv`;
  const pages = sound(
    'pages',
    ({ work, index }) => `${work} ${index}`,
    ({ work }) => noWork(work),
  );
  const glyphs = sound(
    'glyphs',
    ({ work, n }) => `${work} ${n}`,
    ({ work, page }) =>
      noWork(work) ||
      (page !== undefined && !pages.has(`${work} ${page}`) && `page ${page} is not in pages.csv`),
  );
  return {
    id: path.basename(folder),
    folder,
    faults,
    calligraphers: [...calligraphers.values()],
    works: [...works.values()],
    pages: [...pages.values()],
    glyphs: [...glyphs.values()],
  };
}

const isPack = (folder: string) =>
  fs.existsSync(tableFile(folder, 'works')) || fs.existsSync(tableFile(folder, 'glyphs'));

const packsIn = (folder: string | null) =>
  folder
    ? fs
        .readdirSync(folder)
        .sort()
        .map((name) => path.join(folder, name))
        .filter(isPack)
    : [];

export interface PackPlace {
  /** Where its CSV files are. */
  folder: string;
  /** Where its images are. */
  images: string;
}

/** The shipped packs, then the operator's. An operator's folder with a shipped pack's name gives its images, and its CSV files if it has them. */
export function findPacks({ shippedPacksDir, packsDir }: Config): PackPlace[] {
  const shipped = packsIn(shippedPacksDir).map((folder) => {
    const images = packsDir ? path.join(packsDir, path.basename(folder)) : folder;
    return { folder: isPack(images) ? images : folder, images };
  });
  const own = packsIn(packsDir).filter((folder) => !shipped.some(({ images }) => images === folder));
  return [...shipped, ...own.map((folder) => ({ folder, images: folder }))];
}

/** An image's real path, or null where there is none. It throws if a link leads out of the pack. */
export function locateImage(folder: string, file: string): string | null {
  if (!fs.existsSync(path.join(folder, file))) return null;
  const real = fs.realpathSync.native(path.join(folder, file));
  if (!real.startsWith(fs.realpathSync.native(folder) + path.sep))
    throw new Error(`file "${file}" leaves the pack`);
  return real;
}
