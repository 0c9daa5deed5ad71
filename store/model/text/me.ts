import type { Language } from '../language';
import type { Words } from './common';

export const me = {
  favourites: { hans: '收藏', hant: '收藏', en: 'Favourites' },
  glyphs: { hans: '单字', hant: '單字', en: 'Glyphs' },
  noFavourites: { hans: '还没有收藏', hant: '還沒有收藏', en: 'No favourites yet' },
  howToFavourite: {
    hans: '点一下星标，离线也能查看。',
    hant: '點一下星號，離線也能查看。',
    en: 'Tap a star to keep something here.',
  },
  downloads: { hans: '离线下载', hant: '離線下載', en: 'Downloads' },
  settings: { hans: '设置', hant: '設定', en: 'Settings' },
  language: { hans: '语言', hant: '語言', en: 'Language' },
  followDevice: { hans: '跟随系统', hant: '跟隨系統', en: 'Same as the device' },
  defaultLibrary: { hans: '默认字库', hant: '預設字庫', en: 'Default library' },
  sources: { hans: '来源与版权', hant: '來源與版權', en: 'Sources and rights' },
} satisfies Words;

export const languageNames: Record<Language, string> = {
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
  en: 'English',
};
