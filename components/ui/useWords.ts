import { useCallback } from 'react';
import { useAppSelector } from '../../store/hooks';
import { localize, type Localized } from '../../store/model/language';
import { selectLanguage } from '../../store/settings';

/** Words in three languages, or text that is the same in all of them. */
export type Label = Localized | string;

export function useWords(): (label: Label) => string {
  const language = useAppSelector(selectLanguage);
  return useCallback((label) => (typeof label === 'string' ? label : localize(label, language)), [language]);
}
