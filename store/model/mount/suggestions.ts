import type { Localized } from '../language';
import type { Ground } from './filters';
import { named } from './item';
import type { Recipe } from './recipe';

export interface Suggestion {
  names: Localized;
  choice: Omit<Recipe, 'sheetCm' | 'seed' | 'keepSeals'>;
}

/** Silks that set off each paper: the first is the quietest. */
const SILKS: Record<Ground['kind'], [string, string, string]> = {
  white: ['celadon', 'moon-white', 'cream'],
  tinted: ['moon-white', 'pale-grey', 'celadon'],
  red: ['cream', 'ochre', 'cream'],
  dark: ['cream', 'pale-grey', 'ochre'],
};

/** Six complete mountings for a work of this width over height. The first four are free. */
export function suggestMountings(aspect: number, ground: Ground['kind']): [Suggestion, ...Suggestion[]] {
  const [quiet, cool, warm] = SILKS[ground];
  const wide = aspect > 1.3;
  const slender = aspect > 2.5 || aspect < 0.4;
  const squarish = aspect > 0.85 && aspect < 1.18;
  const plain = ground === 'white' || ground === 'tinted';
  const mounting = (names: Localized, choice: Partial<Recipe>): Suggestion => ({
    names,
    choice: {
      filterId: 'rice-paper',
      filterStrength: 1,
      frameId: null,
      matId: null,
      matColorId: null,
      matWidthPct: slender ? 17 : 14,
      window: 'rectangle',
      wallColor: '#e9e4da',
      ...choice,
    },
  });
  return [
    mounting(named('书斋', '書齋', 'Study'), { frameId: 'walnut', matId: 'silk-cloud', matColorId: quiet }),
    mounting(wide ? named('横披', '橫披', 'Wide scroll') : named('立轴', '立軸', 'Scroll'), {
      frameId: wide ? 'horizontal-scroll' : 'hanging-scroll',
      matId: 'silk-two-colour',
      matColorId: cool,
      matWidthPct: squarish ? 9 : 14,
    }),
    mounting(named('展厅', '展廳', 'Gallery'), {
      filterId: 'ink-boost',
      frameId: 'oak',
      matId: 'card-double',
      matColorId: 'white',
      matWidthPct: 18,
      wallColor: '#c9c6bf',
    }),
    mounting(named('古意', '古意', 'Antique'), {
      filterId: plain ? 'aged' : 'rice-paper',
      frameId: 'huali',
      matId: 'silk-fret',
      matColorId: plain ? 'navy' : warm,
      wallColor: '#cdbb9d',
    }),
    mounting(named('金笺', '金箋', 'Gilded'), {
      filterId: plain ? 'gold-fleck' : 'rice-paper',
      frameId: 'zitan',
      matId: 'silk-coin',
      matColorId: plain ? 'red-bean' : 'ochre',
      ...(squarish && { window: 'round', matWidthPct: 9 }),
    }),
    mounting(named('宣和', '宣和', 'Xuanhe'), {
      filterId: plain ? 'silk' : 'rice-paper',
      frameId: wide ? 'horizontal-scroll' : 'ribbon-scroll',
      matId: 'silk-xuanhe',
      matColorId: cool,
      matWidthPct: 6,
      wallColor: '#39434f',
    }),
  ];
}
