import { z } from 'zod';
import { SCRIPTS, type Script } from '../../../store/model/glyph';
import { ideographsOf } from '../../../store/model/query';
import { scriptNames } from '../../../store/model/text/common';

/** A script by its English or Chinese name: regular, Regular, 楷書, 楷书 or 楷. */
export const scriptNamed = (name: string): Script | undefined =>
  SCRIPTS.find((script) => {
    const { hans, hant } = scriptNames[script];
    return [script, hans, hant, hans[0], hant[0]].includes(name.toLowerCase());
  });

const Filled = z.string({ error: 'is missing' }).min(1, 'is empty');
const Optional = z.string().default('');
/** A Chinese keyboard types full-width letters and digits. */
const Plain = Filled.normalize('NFKC');
const Id = Plain.toLowerCase().regex(/^[a-z0-9][a-z0-9_-]{0,79}$/, 'may hold only letters, digits, - and _');
const Count = Plain.regex(/^\d{1,9}([.,]0{1,2})?$/, 'is not a whole number').transform((text) =>
  parseInt(text, 10),
);
const Flag = Plain.transform((text) => text.replace(/[.,]0+$/, ''))
  .pipe(z.stringbool({ error: 'must be 1 or 0' }))
  .default(false);

const ImagePath = Filled.transform((file) => file.replaceAll('\\', '/')).refine(
  (file) => !/^\/|^[a-z]:|\0/i.test(file) && !file.split('/').includes('..'),
  'leaves the pack',
);

const CalligrapherRow = z.object({
  id: Id,
  name: Filled,
  name_hans: Optional,
  name_en: Optional,
  pinyin: Optional,
  dynasty: Optional,
});

export const MEDIA = ['rubbing', 'ink', 'cuts', 'typeface'] as const;

export const WorkRow = z.object({
  id: Id,
  calligrapher: Id,
  title: Filled,
  title_hans: Optional,
  title_en: Optional,
  script: Filled.transform(scriptNamed).pipe(z.enum(SCRIPTS, `must be one of ${SCRIPTS.join(', ')}`)),
  medium: Plain.toLowerCase().pipe(z.enum(MEDIA, `must be one of ${MEDIA.join(', ')}`)),
  attributed: Flag,
  vip_only: Flag,
  rights: Optional,
  source: Optional,
  note: Optional,
});

const PageRow = z
  .object({
    work: Id,
    index: Count,
    file: ImagePath,
    url: z.url({ protocol: /^https?$/, error: 'is not a web address' }).optional(),
    sha256: z
      .string()
      .toLowerCase()
      .regex(/^[0-9a-f]{64}$/, 'is not a SHA-256')
      .optional(),
  })
  .refine(({ url, sha256 }) => !url || sha256, 'a url needs its sha256');

const GlyphRow = z
  .object({
    work: Id,
    n: Count,
    char: Filled.transform((text) => text.normalize('NFKC').replace(/\p{Variation_Selector}/gu, '')).refine(
      (char) => ideographsOf(char)[0] === char,
      'must be one Chinese character',
    ),
    page: Count.optional(),
    x: Count.optional(),
    y: Count.optional(),
    w: Count.optional(),
    h: Count.optional(),
    file: ImagePath.optional(),
  })
  .refine(({ page, x, y, w, h, file }) => {
    const given = [page, x, y, w, h].filter((value) => value !== undefined).length;
    return file ? given === 0 : given === 5 && w !== 0 && h !== 0;
  }, 'needs either page, x, y, w and h (w and h above 0), or file');

export const TABLES = { calligraphers: CalligrapherRow, works: WorkRow, pages: PageRow, glyphs: GlyphRow };
export type Table = keyof typeof TABLES;
export type Row<Name extends Table> = z.infer<(typeof TABLES)[Name]>;
export type Lined<Name extends Table> = Row<Name> & { line: number };
export type Rows = { [Name in Table]: Row<Name>[] };

export interface Fault {
  file: string;
  line: number;
  cause: string;
  /** The whole file is unreadable, not one row. */
  fatal?: boolean;
}

export const describeFault = ({ file, line, cause }: Fault): string => `${file}:${line}: ${cause}`;
