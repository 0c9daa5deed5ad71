import { TRIAL_DAYS, type PlanId } from '../entitlement';
import type { Localized } from '../language';
import type { Words } from './common';

export const membership = {
  title: { hans: '会员', hant: '會員', en: 'Membership' },
  pitch: { hans: '一张清净的书案', hant: '一張清淨的書案', en: 'A quieter desk' },
  notMember: { hans: '尚未开通', hant: '尚未開通', en: 'Not a member' },
  unverified: {
    hans: '请联网以确认会员资格',
    hant: '請連線以確認會員資格',
    en: 'Connect to confirm your membership',
  },
  trialUntil: (date: Localized) => ({
    hans: `试用至 ${date.hans}，之后自动续订`,
    hant: `試用至 ${date.hant}，之後自動續訂`,
    en: `Member on trial until ${date.en}, then renews`,
  }),
  renews: (date: Localized) => ({
    hans: `会员，${date.hans} 自动续订`,
    hant: `會員，${date.hant} 自動續訂`,
    en: `Member; renews on ${date.en}`,
  }),
  ends: (date: Localized) => ({
    hans: `会员，${date.hans} 到期`,
    hant: `會員，${date.hant} 到期`,
    en: `Member until ${date.en}; will not renew`,
  }),
  subscribe: { hans: '订阅', hant: '訂閱', en: 'Subscribe' },
  resume: { hans: '恢复自动续订', hant: '恢復自動續訂', en: 'Turn renewal back on' },
  cancel: { hans: '取消订阅', hant: '取消訂閱', en: 'Cancel subscription' },
  trialNote: {
    hans: `前 ${TRIAL_DAYS} 天免费试用。试用期内取消，会员权益在试用结束时收回。`,
    hant: `前 ${TRIAL_DAYS} 天免費試用。試用期內取消，會員權益在試用結束時收回。`,
    en: `The first ${TRIAL_DAYS} days are a free trial. If you cancel, privileges end with the trial.`,
  },
  renewalNote: {
    hans: '到期自动续订，可随时取消。',
    hant: '到期自動續訂，可隨時取消。',
    en: 'Plans renew until you cancel.',
  },
  noCharge: {
    hans: '此版本使用本机模拟商店，不收取任何费用。',
    hant: '此版本使用本機模擬商店，不收取任何費用。',
    en: 'This build charges no money: its store is simulated on this device.',
  },
  restore: { hans: '恢复购买', hant: '回復購買', en: 'Restore purchases' },
  restored: { hans: '会员资格已恢复。', hant: '會員資格已回復。', en: 'Your membership is restored.' },
  nothingToRestore: {
    hans: '没有可恢复的订阅。',
    hant: '沒有可回復的訂閱。',
    en: 'There is no active subscription to restore.',
  },
  storeFailed: {
    hans: '商店未能完成操作，一切未变。',
    hant: '商店未能完成操作，一切未變。',
    en: 'The store could not do that. Nothing has changed.',
  },
  adHeadline: { hans: '广告位', hant: '廣告位', en: 'Advertisement' },
  adBody: {
    hans: '占位广告，会员不会看到。',
    hant: '佔位廣告，會員不會看到。',
    en: 'A placeholder ad. Members see none.',
  },
  removeAds: { hans: '去除广告', hant: '移除廣告', en: 'Remove ads' },
} satisfies Words;

export const planNames: Record<PlanId, Localized> = {
  monthly: { hans: '包月', hant: '包月', en: 'Monthly' },
  quarterly: { hans: '包季', hant: '包季', en: 'Quarterly' },
  yearly: { hans: '包年', hant: '包年', en: 'Yearly' },
};

export const privileges: Localized[] = [
  { hans: '没有广告', hant: '沒有廣告', en: 'No ads' },
  { hans: '全部画框、衬边和滤镜', hant: '全部畫框、襯邊和濾鏡', en: 'All frames, mats and filters' },
  { hans: '4000 像素高清导出', hant: '4000 像素高清匯出', en: 'HD export at 4000 px' },
  {
    hans: '不限量离线下载，会员专享碑帖',
    hant: '不限量離線下載，會員專享碑帖',
    en: 'Unlimited offline downloads, and members’ rubbings',
  },
];
