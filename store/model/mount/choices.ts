import { distanceOf, rgbOf } from './color';
import { FILTERS } from './filters';
import { FRAMES, type Frame } from './frames';
import { itemOf, type Item } from './item';
import { matColorOf, MATS, PLAIN_SILK, type Mat } from './mats';
import { BARE_RECIPE, type Recipe } from './recipe';

/** Which mats each kind of frame takes. */
const TAKES: Record<Frame['kind'], readonly Mat['family'][]> = {
  moulding: ['silk', 'card'],
  hanging: ['silk'],
  horizontal: ['silk'],
};

const PLAIN_MOULDING = 'walnut';

export interface Chosen {
  recipe: Recipe;
  /** What else had to change. */
  swapped?: 'mat' | 'frame';
}

/** Makes a change, and keeps the recipe to what goes together. What the maker has just chosen wins. */
export function applyChoice(before: Recipe, change: Partial<Recipe>): Chosen {
  const recipe = { ...before, ...change };
  if (change.matId && recipe.matWidthPct === 0) recipe.matWidthPct = BARE_RECIPE.matWidthPct;
  const frame = itemOf(FRAMES, recipe.frameId);
  const mat = itemOf(MATS, recipe.matId);
  if (!frame || !mat || TAKES[frame.kind].includes(mat.family)) return { recipe };
  if (change.matId && !change.frameId)
    return { recipe: { ...recipe, frameId: PLAIN_MOULDING }, swapped: 'frame' };
  const away = ({ hex }: { hex: string }) =>
    distanceOf(rgbOf(hex), rgbOf(matColorOf(mat, recipe.matColorId).hex));
  const nearest = PLAIN_SILK.colors.reduce((one, other) => (away(other) < away(one) ? other : one));
  return { recipe: { ...recipe, matId: PLAIN_SILK.id, matColorId: nearest.id }, swapped: 'mat' };
}

export const vipItemsOf = ({ filterId, frameId, matId }: Recipe): Item[] =>
  [itemOf(FILTERS, filterId), itemOf(FRAMES, frameId), itemOf(MATS, matId)].flatMap((item) =>
    item?.isVip ? item : [],
  );

/** The recipe with a free item of the same kind in place of each members' one. */
export function withoutVipItems(recipe: Recipe): Recipe {
  const [filter, frame, mat] = [
    itemOf(FILTERS, recipe.filterId),
    itemOf(FRAMES, recipe.frameId),
    itemOf(MATS, recipe.matId),
  ];
  return {
    ...recipe,
    ...(filter?.isVip && { filterId: 'rice-paper' }),
    ...(frame?.isVip && { frameId: FRAMES.find(({ isVip, kind }) => !isVip && kind === frame.kind)?.id }),
    ...(mat?.isVip && { matId: MATS.find(({ isVip, family }) => !isVip && family === mat.family)?.id }),
  };
}
