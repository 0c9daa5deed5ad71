import { Command, InvalidArgumentError, Option } from 'commander';
import fs from 'node:fs';
import path from 'node:path';
import { readConfig } from './config';
import { buildLibrary } from './library/build';
import { buildReporter } from './library/build/report';
import { checkPack } from './library/check';
import { Draft } from './library/import/draft';
import { importFolder } from './library/import/folder';
import { importIiif } from './library/import/iiif';
import { Library } from './library/library';
import { readTable } from './library/pack/csv';
import { findPacks } from './library/pack/read';
import { describeFault, MEDIA } from './library/pack/rows';
import { statsOf } from './library/stats';
import { run } from './run';
import { serve } from './serve';

const MOST_SKIPS_SHOWN = 20;

async function build() {
  const reporter = buildReporter();
  await buildLibrary(readConfig(), reporter.tell).finally(reporter.end);
}

async function stats() {
  const { dataDir } = readConfig();
  if (!Library.summaryIn(dataDir)) await build();
  const summary = Library.summaryIn(dataDir);
  if (summary) console.log(statsOf(summary));
}

async function check(folder: string) {
  const { faults, toDownload } = await checkPack(folder);
  for (const fault of faults) console.log(describeFault(fault));
  console.log(
    `Faults: ${faults.length}.${toDownload > 0 ? ` ${toDownload} pinned images are not here, and were not checked.` : ''}`,
  );
  process.exitCode = Number(faults.length > 0);
}

async function writePack(folder: string, fill: (draft: Draft) => unknown) {
  const known = findPacks(readConfig()).flatMap((place) => readTable(place.folder, 'calligraphers', []));
  const draft = new Draft(path.resolve(folder), known);
  await fill(draft);
  draft.write();
  const { rows, skipped } = draft;
  for (const line of skipped.slice(0, MOST_SKIPS_SHOWN)) console.warn(`Skipped ${line}`);
  console.log(
    `${folder}: ${rows.calligraphers.length} calligraphers, ${rows.works.length} works, ${rows.pages.length} pages, ${rows.glyphs.length} glyphs; ${skipped.length} skipped.`,
  );
}

function existingFolder(folder: string): string {
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new InvalidArgumentError('There is no such folder.');
  return folder;
}

const program = new Command('calligraphy-dictionary');

const importer = (name: string, description: string, medium: string) =>
  program
    .command(name)
    .description(description)
    .requiredOption('--out <pack>', 'the folder of the new pack, inside LIBRARY_PACKS')
    .option('--calligrapher <name>')
    .option('--script <script>')
    .addOption(
      new Option('--medium <medium>', 'rubbing and ink are unretouched, and give HD glyphs too')
        .choices(MEDIA)
        .default(medium),
    );

program
  .command('serve', { isDefault: true })
  .description('serve the app and the API')
  .action(async () => console.log(`Calligraphy Dictionary is at ${await serve(readConfig())}`));
program.command('build').description('bring DATA_DIR up to date with the packs').action(build);
program.command('stats').description('count the built library by script and master').action(stats);
program
  .command('check')
  .description("list a pack's faults")
  .argument('<folder>', 'the pack', existingFolder)
  .action(check);

importer('import-folder', 'make a pack of a folder of glyph images', 'cuts')
  .argument('<folder>', 'the images', existingFolder)
  .requiredOption('--pattern <pattern>', 'such as {calligrapher}-{script}/{char}.png')
  .requiredOption('--rights <text>', 'the terms of the images')
  .option('--source <text>', 'where they come from', '')
  .action((folder, options) => writePack(options.out, (draft) => importFolder(draft, folder, options)));

importer('import-iiif', 'make a pack of a IIIF manifest or collection', 'rubbing')
  .argument('<url>')
  .option('--rights <text>', "in place of the manifest's")
  .option('--delay <ms>', 'between requests', Number, 500)
  .action((url, options) => writePack(options.out, (draft) => importIiif(draft, url, options)));

run(() => program.parseAsync());
