import AsyncStorage from '@react-native-async-storage/async-storage';
import { getNetworkStateAsync } from 'expo-network';
import { PlanId } from '../model/entitlement';
import type { Language } from '../model/language';
import { cancelled, EMPTY_LEDGER, entitlementIn, isActive, Ledger, subscribed } from '../model/ledger';
import type { BillingService } from './billing.types';

/** Apart from the app's own records, as a real store's books are. */
export const LEDGER_KEY = 'local-store-ledger';

const SLOW_MS = 20_000;

const STOREFRONTS: Record<Language, { locale: string; currency: string; prices: Record<PlanId, number> }> = {
  'zh-Hans': { locale: 'zh-CN', currency: 'CNY', prices: { monthly: 18, quarterly: 45, yearly: 128 } },
  'zh-Hant': { locale: 'zh-HK', currency: 'HKD', prices: { monthly: 23, quarterly: 58, yearly: 158 } },
  en: { locale: 'en-US', currency: 'USD', prices: { monthly: 2.99, quarterly: 6.99, yearly: 19.99 } },
};

async function readLedger(): Promise<Ledger> {
  const text = await AsyncStorage.getItem(LEDGER_KEY);
  return text === null ? EMPTY_LEDGER : Ledger.parse(JSON.parse(text));
}

let lastVisit: Promise<unknown> = Promise.resolve();

/** One visit to the store, which like a real one is out of reach offline. Visits take turns at the ledger. */
async function visit(change = (ledger: Ledger) => ledger, signal?: AbortSignal): Promise<Ledger> {
  if (!(await getNetworkStateAsync()).isConnected) throw new Error('The store cannot be reached');
  const { conduct } = await readLedger();
  if (conduct === 'slow') await new Promise((resume) => setTimeout(resume, SLOW_MS));
  const turn = lastVisit.then(async () => {
    const before = await readLedger();
    if (signal?.aborted || conduct === 'refusing') throw new Error('The store refused');
    const after = change({ ...before, clock: Math.max(before.clock, Date.now()) });
    await AsyncStorage.setItem(LEDGER_KEY, JSON.stringify(after));
    return after;
  });
  lastVisit = turn.catch(() => {});
  return turn;
}

/** The local store. It charges no money, and keeps its ledger on the device. */
export const billing: BillingService = {
  async getPlans(language) {
    const { trialUsed } = await readLedger();
    const { locale, currency, prices } = STOREFRONTS[language];
    const format = new Intl.NumberFormat(locale, { style: 'currency', currency });
    return PlanId.options.map((productId) => ({
      productId,
      price: format.format(prices[productId]),
      hasTrial: !trialUsed,
    }));
  },
  purchase: (productId, signal) =>
    visit((ledger) => subscribed(ledger, productId), signal).then(
      (ledger) => ({ kind: 'purchased', entitlement: entitlementIn(ledger) }),
      () => ({ kind: 'failed' }),
    ),
  cancel: async (signal) => entitlementIn(await visit(cancelled, signal)),
  async restore() {
    const ledger = await visit();
    return isActive(ledger) ? entitlementIn(ledger) : null;
  },
  getEntitlement: async () => entitlementIn(await visit()),
};
