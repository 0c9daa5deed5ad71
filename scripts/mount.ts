import { Command, Option } from 'commander';
import fs from 'node:fs/promises';
import sharp from 'sharp';
import { z } from 'zod';
import { renderMount } from '../components/mount/draw/mount';
import { checkPhoto, decodePhoto } from '../server/frame/photo';
import { straighten } from '../server/frame/straighten';
import { parseCorners, parseFocal } from '../server/frame/upload';
import { run } from '../server/run';
import { PHOTO_SIDE } from '../store/model/corners';
import { CATALOGUE, type AssetKind } from '../store/model/mount/catalogue';
import { applyChoice } from '../store/model/mount/choices';
import { itemOf } from '../store/model/mount/item';
import { cornerOf } from '../store/model/mount/layout';
import { MATS } from '../store/model/mount/mats';
import { BARE_RECIPE, Recipe, WINDOWS } from '../store/model/mount/recipe';
import { EXPORT_SIDES } from '../store/model/project';
import { swapNotices } from '../store/model/text/mount';
import { headlessKit, imageFrom, workFrom } from './headless';

const choiceOf = (kind: AssetKind) =>
  new Option(`--${kind} <id>`).choices([
    ...CATALOGUE[kind].map(({ id }) => id),
    ...(kind === 'filter' ? [] : ['none']),
  ]);
const orNull = (value?: string) => (value === undefined || value === 'none' ? null : value);
const LongSide = z.object({ longSide: z.int().min(16).max(8000) });

const command = new Command('npm run mount --')
  .description("Draws one image with the app's own renderer")
  .argument('<in>')
  .argument('<out>')
  .addOption(choiceOf('filter').default(BARE_RECIPE.filterId))
  .option('--strength <0-1>', 'of the filter', Number, BARE_RECIPE.filterStrength)
  .option('--no-keep-seals', 'with mono, turn the seals grey too')
  .addOption(choiceOf('frame'))
  .addOption(choiceOf('mat'))
  .option('--mat-color <id>')
  .option('--mat-width <0-20>', 'per cent of the short side', Number, BARE_RECIPE.matWidthPct)
  .addOption(new Option('--window <shape>').choices(WINDOWS).default(BARE_RECIPE.window))
  .option('--wall <hex|none>', 'its colour', BARE_RECIPE.wallColor ?? undefined)
  .option('--sheet-cm <cm>', 'the long side of the real sheet', Number)
  .option('--seed <n>', 'of the textures', Number, BARE_RECIPE.seed)
  .option('--long-side <px>', 'of the picture', Number, EXPORT_SIDES.free)
  .option('--close-up', 'draw only a corner')
  .option('--corners <json>', 'first cut the sheet out: four [x, y] fractions, clockwise from the top left')
  .option('--focal35 <mm>', 'the lens, for --corners');

function recipeOf(options: Record<string, string | undefined>): Recipe {
  const { filter, strength, keepSeals, frame, mat, matColor, matWidth, window, wall, sheetCm, seed } =
    options;
  const { data, error } = Recipe.and(LongSide).safeParse({
    filterId: filter,
    filterStrength: strength,
    keepSeals,
    frameId: orNull(frame),
    matId: orNull(mat),
    matColorId: orNull(matColor),
    matWidthPct: matWidth,
    window,
    wallColor: orNull(wall),
    sheetCm: sheetCm ?? null,
    seed,
    longSide: options.longSide,
  });
  if (error) throw new Error(z.prettifyError(error));
  const colors = itemOf(MATS, data.matId)?.colors ?? [];
  if (matColor && !itemOf(colors, matColor))
    throw new Error(`The mat has no colour "${matColor}". It has: ${colors.map(({ id }) => id).join(', ')}.`);
  const { recipe, swapped } = applyChoice(data, {});
  if (swapped) console.warn(swapNotices[swapped].en);
  return recipe;
}

run(async () => {
  const options = command.parse().opts();
  const [input = '', output = ''] = command.args;
  const recipe = recipeOf(options);
  const bytes = await fs.readFile(input);
  await checkPhoto(bytes);
  const photo = options.corners
    ? await straighten(bytes, parseCorners(options.corners), parseFocal(options.focal35))
    : await decodePhoto(bytes, PHOTO_SIDE).then(({ data, ...size }) =>
        sharp(data, { raw: { ...size, channels: 3 } }),
      );
  const kit = await headlessKit();
  await imageFrom(
    renderMount(kit, await workFrom(kit, photo), recipe, options.longSide, options.closeUp && cornerOf),
  ).toFile(output);
});
