import fs from 'node:fs';
import path from 'node:path';
import { ideographsOf } from '../../../store/model/query';
import { sha256Of } from '../download';
import { scriptNamed, type Row } from '../pack/rows';
import type { Draft } from './draft';

const FIELDS = ['calligrapher', 'script', 'char', 'work', 'dynasty', 'n'];
const UNTITLED = '字帖';

/** `{field}` and `*` each stand for a part of one name, and all else for itself. */
function matcherOf(pattern: string): (file: string) => Record<string, string> | undefined {
  const source = pattern.replace(/\{(\w*)\}|\*|[^\w/]/gu, (token, field?: string) => {
    if (field === undefined) return token === '*' ? '[^/]*' : `\\u{${token.codePointAt(0)?.toString(16)}}`;
    if (!FIELDS.includes(field))
      throw new Error(
        `A pattern has no {${field}}. It has ${FIELDS.map((each) => `{${each}}`).join(', ')} and *.`,
      );
    return `(?<${field}>${field === 'n' ? '\\d+' : '[^/]+?'})`;
  });
  const expression = new RegExp(`^${source}$`, 'iu');
  return (file) => expression.exec(file)?.groups;
}

export interface FolderOptions extends Pick<Row<'works'>, 'medium' | 'rights' | 'source'> {
  pattern: string;
  /** For what the pattern does not give. */
  calligrapher?: string;
  script?: string;
}

function faultOf({ calligrapher, script, char }: Record<string, string | undefined>): string | undefined {
  if (!calligrapher) return 'neither the pattern nor --calligrapher names its calligrapher';
  if (!scriptNamed(script ?? '')) return `"${script ?? ''}" is no script`;
  return ideographsOf(char ?? '').length === 1 ? undefined : `"${char ?? ''}" is not one Chinese character`;
}

export function importFolder(
  draft: Draft,
  root: string,
  { pattern, medium, rights, source, ...given }: FolderOptions,
): void {
  const match = matcherOf(pattern);
  const taken = new Set<string>();
  const entries = fs
    .readdirSync(root, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'));
  for (const file of entries
    .map((entry) => path.relative(root, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/'))
    .sort()) {
    const matched = match(file);
    const fields: Record<string, string | undefined> = {
      calligrapher: given.calligrapher,
      script: given.script,
      ...matched,
    };
    const fault = matched ? faultOf(fields) : 'it does not fit the pattern';
    const script = scriptNamed(fields.script ?? '');
    if (fault || !script) {
      draft.skipped.push(`${file}: ${fault}`);
      continue;
    }
    const about = {
      master: fields.calligrapher ?? '',
      dynasty: fields.dynasty,
      title: fields.work ?? UNTITLED,
      script,
      medium,
      rights,
      source,
    };
    const work = draft.work(path.basename(draft.folder), about);
    // From the path, so that a glyph keeps its id, and everyone their favourites, when the set grows.
    let n = parseInt(sha256Of(file).slice(0, 7), 16);
    while (taken.has(`${work} ${n}`)) n++;
    taken.add(`${work} ${n}`);
    const copy = `${work}/${n}${path.extname(file).toLowerCase()}`;
    fs.mkdirSync(path.join(draft.folder, work), { recursive: true });
    fs.copyFileSync(path.join(root, file), path.join(draft.folder, copy), fs.constants.COPYFILE_FICLONE);
    draft.rows.glyphs.push({ work, n, char: ideographsOf(fields.char ?? '').join(''), file: copy });
  }
}
