// Cuts Noto Serif SC down to the characters that titles and captions use. Run it after adding words or a default pack.
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Converter } from 'opencc-js';
import subsetFont from 'subset-font';

const root = path.join(__dirname, '..');
const noto = path.dirname(require.resolve('@expo-google-fonts/noto-serif-sc/package.json'));

function textUnder(folder: string): string {
  return readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.(ts|csv)$/.test(file))
    .map((file) => readFileSync(path.join(root, folder, file), 'utf8'))
    .join('');
}

const range = (first: number, last: number) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

async function main() {
  const used = ['store/model', 'server/library', 'assets/packs'].map(textUnder).join('');
  const latin = range(0x20, 0x17f) + range(0x1cd, 0x1dc) + range(0x2013, 0x201d);
  // This face sets its ellipsis at half height, which looks wrong after Latin letters.
  const text = (latin + used + Converter({ from: 't', to: 'cn' })(used)).replaceAll('…', '');
  const font = await subsetFont(readFileSync(path.join(noto, '500Medium/NotoSerifSC_500Medium.ttf')), text, {
    targetFormat: 'sfnt',
  });
  writeFileSync(path.join(root, 'assets/fonts/DeskSerif.ttf'), font);
  copyFileSync(path.join(noto, 'LICENSE_FONT'), path.join(root, 'assets/fonts/OFL.txt'));
  console.log(`${new Set(text).size} characters, ${Math.round(font.length / 1024)} KB`);
}

main();
