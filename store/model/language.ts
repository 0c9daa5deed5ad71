import { z } from 'zod';

export const LANGUAGES = ['zh-Hans', 'zh-Hant', 'en'] as const;
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

/** A name or a message in all three languages. */
export const Localized = z.object({ hans: z.string(), hant: z.string(), en: z.string() });
export type Localized = z.infer<typeof Localized>;

const FIELD = { 'zh-Hans': 'hans', 'zh-Hant': 'hant', en: 'en' } as const;

export const localize = (text: Localized, language: Language): string => text[FIELD[language]];

/** The language for a device's BCP 47 tags, which come in the user's order of preference. */
export function languageOf(tags: readonly string[]): Language {
  const tag = tags.find((each) => /^(zh|yue|en)\b/i.test(each)) ?? 'en';
  if (/^en/i.test(tag)) return 'en';
  if (/-Hans\b/i.test(tag)) return 'zh-Hans';
  return /^yue|-(Hant|TW|HK|MO)\b/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
}
