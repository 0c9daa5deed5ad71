import type { Localized } from '../language';

/** A filter, a mat or a frame. */
export interface Item {
  id: string;
  names: Localized;
  isVip: boolean;
}

export const named = (hans: string, hant: string, en: string): Localized => ({ hans, hant, en });

export const itemOf = <Kind extends { id: string }>(
  items: readonly Kind[],
  id: string | null,
): Kind | undefined => items.find((item) => item.id === id);
