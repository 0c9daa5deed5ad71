import fc from 'fast-check';
import fs from 'node:fs';
import path from 'node:path';
import { planPack } from '../../server/library/build/plan';
import { writeTables } from '../../server/library/pack/csv';
import { readPack } from '../../server/library/pack/read';
import { describeFault } from '../../server/library/pack/rows';
import { scratchFolder } from '../support/fixture-pack';

const CLEAN = {
  calligraphers: 'id,name,dynasty\nhand,測試甲,唐\n',
  works: 'id,calligrapher,title,script,medium,vip_only\nstele,hand,測試帖,regular,rubbing,1\n',
  pages: 'work,index,file\nstele,0,a/0.jpg\n',
  glyphs: 'work,n,char,page,x,y,w,h,file\nstele,1,永,0,1,2,30,40,\n',
};
const folder = scratchFolder();
afterAll(() => fs.rmSync(folder, { recursive: true }));

function read(change: (text: string, table: string) => string | Buffer) {
  for (const [table, text] of Object.entries(CLEAN))
    fs.writeFileSync(path.join(folder, `${table}.csv`), change(text, table));
  const pack = readPack(folder);
  return {
    ...JSON.parse(JSON.stringify(pack, (key, value) => (key === 'line' ? undefined : value))),
    faults: pack.faults.map((fault) => describeFault(fault).slice(folder.length + 1)),
  };
}

it.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['blank rows', (text) => `\n${text.replaceAll('\n', '\n,,\n\n')}`],
  ['capitals', (text) => text.toUpperCase().replace('A/0.JPG', 'a\\0.jpg')],
  ['spaces', (text) => text.replaceAll(',', ' , ')],
  ['楷書', (text) => text.replace('regular', '楷書')],
  ['楷', (text) => text.replace('regular', '楷')],
  ['full-width digits and 1.0', (text) => text.replace('30', '３０').replace('rubbing,1', 'rubbing,1.0')],
  ['TRUE', (text) => text.replace('rubbing,1', 'rubbing,TRUE')],
])('reads the same pack with %s', (_, change) => {
  const clean = read((text) => text);
  expect(clean.glyphs).toHaveLength(1);
  expect(read(change)).toEqual(clean);
});

it.each([
  ['stele,2,永和,0,1,1,9,9,', 'glyphs.csv:3: char "永和" must be one Chinese character'],
  ['stele,2,和,0,1.234,1,9,9,', 'glyphs.csv:3: x "1.234" is not a whole number'],
  ['stele,1,和,0,1,1,9,9,', 'glyphs.csv:3: repeats line 2'],
  ['stele,2,和,7,1,1,9,9,', 'glyphs.csv:3: page 7 is not in pages.csv'],
  ['other,2,和,0,1,1,9,9,', 'glyphs.csv:3: work "other" is not in works.csv'],
  ['stele,2,和,,,,,,../secret.png', 'glyphs.csv:3: file "../secret.png" leaves the pack'],
  ['stele,2,和', 'glyphs.csv:3: has 3 cells where the first row has 9'],
])('reports the row %s and keeps the others', (row, fault) => {
  expect(read((text, table) => (table === 'glyphs' ? text + row : text))).toMatchObject({
    faults: [fault],
    glyphs: [{ char: '永' }],
  });
});

it('names a file that is not in UTF-8', () => {
  const gbk = Buffer.concat([Buffer.from('id,name\nhand,'), Buffer.from([0xd3, 0xc0])]);
  expect(read((text, table) => (table === 'calligraphers' ? gbk : text)).faults).toEqual([
    'calligraphers.csv:2: is not in UTF-8; save it as "CSV UTF-8"',
  ]);
});

it('does not follow a link out of the pack', () => {
  read((text) => text.replace('a/0.jpg', 'link.jpg'));
  fs.symlinkSync(__filename, path.join(folder, 'link.jpg'));
  expect(planPack(folder)).toMatchObject({
    tasks: [],
    faults: [{ line: 2, cause: 'file "link.jpg" leaves the pack' }],
  });
});

it('reads back any title that it writes', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'永,;"\'<>&\n\\ a'), minLength: 1 })
    .map((each) => `帖${each}帖`);
  fc.assert(
    fc.property(text, (title) => {
      writeTables(folder, {
        calligraphers: [{ id: 'hand', name: title }],
        works: [{ id: 'w', calligrapher: 'hand', title, script: 'seal', medium: 'ink' }],
        pages: [],
        glyphs: [],
      });
      expect(readPack(folder)).toMatchObject({ faults: [], works: [{ title }] });
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('ships a classics pack with no faults', () => {
  const pack = readPack(path.join(__dirname, '../../assets/packs/classics'));
  expect([pack.faults, pack.works.length, pack.glyphs.length]).toEqual([[], 40, 7513]);
});
