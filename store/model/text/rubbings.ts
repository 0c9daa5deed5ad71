import { FREE_DOWNLOADS, type Download } from '../download';
import type { Localized } from '../language';
import { counted, type Words } from './common';

export const rubbings = {
  today: { hans: '今日碑帖', hant: '今日碑帖', en: "Today's rubbing" },
  prompt: { hans: '书家、碑帖或拼音', hant: '書家、碑帖或拼音', en: 'Calligrapher, title or pinyin' },
  allDynasties: { hans: '全部朝代', hant: '全部朝代', en: 'All dynasties' },
  noMatch: {
    hans: '没有找到相符的书家或碑帖。',
    hant: '沒有找到相符的書家或碑帖。',
    en: 'No calligrapher or work matches.',
  },
  showAll: { hans: '显示全部', hant: '顯示全部', en: 'Show all' },
  works: (count: number) => ({ hans: `${count} 件`, hant: `${count} 件`, en: counted(count, 'work') }),
  pages: (count: number) => ({ hans: `${count} 页`, hant: `${count} 頁`, en: counted(count, 'page') }),
  modelSheet: { hans: '字体排印范本', hant: '字體排印範本', en: 'Typeset model sheet' },
  gone: {
    hans: '碑帖库里没有这一项。',
    hant: '碑帖庫裡沒有這一項。',
    en: 'This is not in the rubbings library.',
  },
  page: (place: number) => ({ hans: `第 ${place} 页`, hant: `第 ${place} 頁`, en: `Page ${place}` }),
  previous: { hans: '上一页', hant: '上一頁', en: 'Previous page' },
  next: { hans: '下一页', hant: '下一頁', en: 'Next page' },
  pressHint: { hans: '长按一个字可查字典', hant: '長按一個字可查字典', en: 'Hold a character to look it up' },
  find: { hans: '查这个字', hant: '查這個字', en: 'Find this character' },
  noMark: { hans: '这里没有标注的字。', hant: '這裡沒有標註的字。', en: 'No character is labelled here.' },
  openSearch: { hans: '去字典输入', hant: '去字典輸入', en: 'Open the search box' },
  membersOnly: {
    hans: '这件碑帖为会员专享。',
    hant: '這件碑帖為會員專享。',
    en: 'This work is for members.',
  },
  upgrade: { hans: '开通会员', hant: '開通會員', en: 'Upgrade' },
  download: { hans: '离线下载', hant: '離線下載', en: 'Download for offline' },
  retryDownload: { hans: '重新下载', hant: '重新下載', en: 'Retry the download' },
  remove: (title: Localized) => ({
    hans: `删除下载：${title.hans}`,
    hant: `刪除下載：${title.hant}`,
    en: `Remove the download of ${title.en}`,
  }),
  capTitle: {
    hans: `非会员最多保留 ${FREE_DOWNLOADS} 件下载`,
    hant: `非會員最多保留 ${FREE_DOWNLOADS} 件下載`,
    en: `Non-members keep ${FREE_DOWNLOADS} downloads`,
  },
  capNote: {
    hans: '请开通会员，或删除一件下载。',
    hant: '請開通會員，或刪除一件下載。',
    en: 'Upgrade, or remove a download.',
  },
  noDownloads: { hans: '还没有下载', hant: '還沒有下載', en: 'No downloads yet' },
  browse: { hans: '浏览碑帖', hant: '瀏覽碑帖', en: 'Browse the rubbings' },
  push: { hans: '每日推送', hant: '每日推播', en: 'Daily push' },
  pushTime: { hans: '推送时间', hant: '推播時間', en: 'Push time' },
  pushDenied: {
    hans: '已关闭，请在设置中允许。',
    hant: '已關閉，請在設定中允許。',
    en: 'Off – allow in Settings.',
  },
} satisfies Words;

export const downloadStates: Record<Download['state'], Localized> = {
  queued: { hans: '等待下载', hant: '等待下載', en: 'Waiting' },
  downloading: { hans: '下载中', hant: '下載中', en: 'Downloading' },
  done: { hans: '已下载', hant: '已下載', en: 'Downloaded' },
  failed: { hans: '下载中断', hant: '下載中斷', en: 'Interrupted' },
};
