import { useEffect } from 'react';
import { useAppSelector } from '../../store/hooks';
import { localize } from '../../store/model/language';
import { common } from '../../store/model/text/common';
import { selectLanguage } from '../../store/settings';

/** Screen readers choose their voice by it, and the browser its Chinese fonts. */
export function usePageLanguage(): void {
  const language = useAppSelector(selectLanguage);
  useEffect(() => {
    document.documentElement.lang = language;
    document.title = localize(common.appName, language);
  }, [language]);
}
