/** Only a browser has a page to label. */
export function usePageLanguage(): void {}
