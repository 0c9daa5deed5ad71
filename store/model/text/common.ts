import { format } from 'date-fns/format';
import { StorageFullError } from '../failure';
import type { Format, Script, ScriptChoice } from '../glyph';
import type { Localized } from '../language';

/** A table of messages. One with a gap in it is a function; leaving out a language fails the type check. */
export type Words = Record<string, Localized | ((...gaps: never[]) => Localized)>;

/** English needs the plural. */
export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const common = {
  appName: { hans: '书法字典', hant: '書法字典', en: 'Calligraphy Dictionary' },
  dictionary: { hans: '字典', hant: '字典', en: 'Dictionary' },
  rubbings: { hans: '碑帖', hant: '碑帖', en: 'Rubbings' },
  frame: { hans: '装裱', hant: '裝裱', en: 'Frame' },
  me: { hans: '我的', hant: '我的', en: 'Me' },
  back: { hans: '返回', hant: '返回', en: 'Back' },
  cancel: { hans: '取消', hant: '取消', en: 'Cancel' },
  close: { hans: '关闭', hant: '關閉', en: 'Close' },
  clear: { hans: '清除', hant: '清除', en: 'Clear' },
  retry: { hans: '重试', hant: '重試', en: 'Retry' },
  save: { hans: '保存', hant: '儲存', en: 'Save' },
  share: { hans: '分享', hant: '分享', en: 'Share' },
  delete: { hans: '删除', hant: '刪除', en: 'Delete' },
  undo: { hans: '撤销', hant: '復原', en: 'Undo' },
  redo: { hans: '重做', hant: '重做', en: 'Redo' },
  openSettings: { hans: '打开设置', hant: '開啟設定', en: 'Open Settings' },
  loading: { hans: '加载中', hant: '載入中', en: 'Loading' },
  offline: { hans: '离线', hant: '離線', en: 'Offline' },
  unreachable: {
    hans: '无法连接，请检查网络。',
    hant: '無法連線，請檢查網路。',
    en: 'No connection. Check your network.',
  },
  serverFailed: { hans: '服务器出了问题。', hant: '伺服器出了問題。', en: 'The server had a problem.' },
  storageFull: { hans: '存储空间不足', hant: '儲存空間不足', en: 'Not enough storage' },
  saveFailed: {
    hans: '未能保存，请再试一次。',
    hant: '未能儲存，請再試一次。',
    en: 'That could not be saved. Please try again.',
  },
  notSaved: {
    hans: '更改未能保存，稍后会再试。',
    hant: '變更未能儲存，稍後會再試。',
    en: 'Your change could not be saved. It will be tried again.',
  },
  storageUnread: {
    hans: '无法读取你保存的内容。',
    hant: '無法讀取你儲存的內容。',
    en: 'Your saved things could not be read.',
  },
  storageIntact: { hans: '所有内容均未改动。', hant: '所有內容均未更動。', en: 'Nothing has been changed.' },
  recordsUnread: (count: number) => ({
    hans: `有 ${count} 条记录无法读取，已原样保留。`,
    hant: `有 ${count} 筆記錄無法讀取，已原樣保留。`,
    en: `${counted(count, 'saved item')} could not be read, and nothing was written over.`,
  }),
  favourite: { hans: '收藏', hant: '收藏', en: 'Add to favourites' },
  unfavourite: { hans: '取消收藏', hant: '取消收藏', en: 'Remove from favourites' },
  photosDenied: {
    hans: '需要允许添加照片，才能存入相册。你的作品仍然保留。',
    hant: '需要允許加入照片，才能存入相簿。你的作品仍然保留。',
    en: 'To save to your photo library, allow the app to add photos. Nothing is lost meanwhile.',
  },
  permissionNeeded: { hans: '需要权限', hant: '需要權限', en: 'Permission needed' },
  browserSettings: {
    hans: '请点击地址栏旁的图标，更改本网站的权限。',
    hant: '請點按網址列旁的圖示，更改本網站的權限。',
    en: 'Change this site’s permissions from the icon beside the address bar.',
  },
  notFound: { hans: '没有这个页面。', hant: '沒有這個頁面。', en: 'There is no such page.' },
  goHome: { hans: '回到字典', hant: '回到字典', en: 'Go to the dictionary' },
  typeface: { hans: '字体', hant: '字體', en: 'Typeface' },
  attributed: (master: Localized) => ({
    hans: `传 ${master.hans}`,
    hant: `傳 ${master.hant}`,
    en: `attr. ${master.en}`,
  }),
} satisfies Words;

export const scriptNames: Record<ScriptChoice, Localized> = {
  all: { hans: '全部', hant: '全部', en: 'All' },
  seal: { hans: '篆书', hant: '篆書', en: 'Seal' },
  clerical: { hans: '隶书', hant: '隸書', en: 'Clerical' },
  regular: { hans: '楷书', hant: '楷書', en: 'Regular' },
  running: { hans: '行书', hant: '行書', en: 'Running' },
  cursive: { hans: '草书', hant: '草書', en: 'Cursive' },
};

/** A script's name within a sentence. */
export const scriptPhrase = (script: Script): Localized => ({
  ...scriptNames[script],
  en: `${script} script`,
});

export const libraryNames: Record<Format, Localized> = {
  vector: { hans: '矢量', hant: '向量', en: 'Vector' },
  hd: { hans: '高清', hant: '高清', en: 'HD' },
};

export const saveFailure = (error: unknown): Localized =>
  error instanceof StorageFullError ? common.storageFull : common.saveFailed;

export const dateOf = (time: string | Date): Localized => {
  const chinese = format(time, 'y年M月d日');
  return { hans: chinese, hant: chinese, en: format(time, 'd MMM y') };
};

export const megabytes = (bytes: number): string =>
  `${(bytes / 1e6).toFixed(bytes > 0 && bytes < 1e5 ? 2 : 1)} MB`;

/** Joins parts that follow the language. */
export function joined(separator: string, ...parts: (Localized | string)[]): Localized {
  const of = (field: keyof Localized) =>
    parts.map((part) => (typeof part === 'string' ? part : part[field])).join(separator);
  return { hans: of('hans'), hant: of('hant'), en: of('en') };
}

/** A traditional attribution says so. */
export const handOf = ({ master, attributed }: { master: Localized; attributed: boolean }): Localized =>
  attributed ? common.attributed(master) : master;
