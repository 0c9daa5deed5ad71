import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { messageOf } from '../../errors';
import { TABLES, type Fault, type Lined, type Row, type Rows, type Table } from './rows';

const REQUIRED: Record<Table, string[]> = {
  calligraphers: ['id', 'name'],
  works: ['id', 'calligrapher', 'title', 'script', 'medium'],
  pages: ['work', 'index', 'file'],
  glyphs: ['work', 'n', 'char'],
};

export const tableFile = (folder: string, table: Table) => path.join(folder, `${table}.csv`);

const columnName = (cell: string) =>
  cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

function headerFault(columns: string[], table: Table): string | undefined {
  const lacking = REQUIRED[table].filter((name) => !columns.includes(name));
  if (lacking.length > 0) return `the first row must name the columns, and lacks ${lacking.join(', ')}`;
  const twice = columns.find((name, at) => name && columns.indexOf(name) !== at);
  return twice && `the column ${twice} is there twice`;
}

/** One of a pack's files, as a spreadsheet may have saved it. Each bad row becomes a fault and is left out. */
export function readTable<Name extends Table>(folder: string, table: Name, faults: Fault[]): Lined<Name>[] {
  const file = tableFile(folder, table);
  const rows: Lined<Name>[] = [];
  let columns: string[] | undefined;
  let line = 1;

  function take(cells: string[]) {
    if (!columns) {
      columns = cells.map(columnName);
      const fault = headerFault(columns, table);
      if (fault) throw new Error(fault);
      return;
    }
    if (cells.length < columns.findLastIndex(Boolean) + 1 || cells.slice(columns.length).some(Boolean)) {
      faults.push({
        file,
        line,
        cause: `has ${cells.length} cells where the first row has ${columns.length}`,
      });
      return;
    }
    const record: Record<string, string | undefined> = {};
    columns.forEach((name, at) => (record[name] = cells[at]?.trim() || undefined));
    const { data, error } = TABLES[table].safeParse(record);
    if (data) rows.push(Object.assign(data as Row<Name>, { line }));
    for (const {
      path: [column],
      message,
    } of error?.issues ?? []) {
      const value = record[String(column)];
      faults.push({
        file,
        line,
        cause: [column, value && JSON.stringify(value), message].filter(Boolean).join(' '),
      });
    }
  }

  try {
    const bytes = fs.readFileSync(file);
    if (!isUtf8(bytes)) {
      line += bytes
        .toString()
        .split('\n')
        .findIndex((text) => text.includes('\ufffd'));
      throw new Error('is not in UTF-8; save it as "CSV UTF-8"');
    }
    parse(bytes, {
      bom: true,
      delimiter: /[,;\t]/.exec(bytes.toString('utf8', 0, 4096))?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record(cells: string[], { lines }) {
        line = lines;
        take(cells);
        return null;
      },
    });
    if (!columns) throw new Error('is empty');
  } catch (error) {
    const cause = fs.existsSync(file) ? messageOf(error) : 'is missing';
    faults.push({ file, line: (error as { lines?: number }).lines ?? line, cause, fatal: true });
  }
  return rows;
}

export function writeTables(folder: string, rows: Rows): void {
  fs.mkdirSync(folder, { recursive: true });
  for (const table of Object.keys(TABLES) as Table[]) {
    const columns = Object.keys(TABLES[table].shape);
    const text = stringify(rows[table], {
      header: true,
      columns,
      cast: { boolean: (flag) => (flag ? '1' : '0') },
    });
    fs.writeFileSync(tableFile(folder, table), text);
  }
}
