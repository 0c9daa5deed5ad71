import type { AppThunk } from '.';
import { api } from './api';
import { clockRead, entitlementVerified, selectIsVip } from './membership';
import type { PlanId } from './model/entitlement';
import type { Language } from './model/language';
import { membership } from './model/text/membership';
import { billing } from './services/billing';
import type { Plan } from './services/billing.types';
import { toasted } from './toast';

const PATIENCE_MS = 8000;

/** Gives up on a slow store, and tells it to do nothing more. */
function inTime<Result>(ask: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
  const controller = new AbortController();
  return new Promise((answered, failed) => {
    const timer = setTimeout(() => {
      controller.abort();
      failed(new Error('The store is too slow'));
    }, PATIENCE_MS);
    ask(controller.signal)
      .then(answered, failed)
      .finally(() => clearTimeout(timer));
  });
}

export const { usePlansQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    plans: build.query<Plan[], Language>({
      queryFn: (language) =>
        inTime(() => billing.getPlans(language)).then(
          (data) => ({ data }),
          () => ({ error: { kind: 'server' } }),
        ),
    }),
  }),
});

/** Runs what the user asked of the store, and shows an error if it fails. Gives whether they are a member afterwards. */
const atStore =
  (errand: AppThunk<Promise<unknown>>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    await dispatch(errand).catch(() => dispatch(toasted(membership.storeFailed)));
    return selectIsVip(getState());
  };

export const subscribe = (productId: PlanId) =>
  atStore(async (dispatch) => {
    const purchase = await inTime((signal) => billing.purchase(productId, signal));
    if (purchase.kind === 'failed') dispatch(toasted(membership.storeFailed));
    if (purchase.kind === 'purchased') dispatch(entitlementVerified(purchase.entitlement));
  });

export const cancelRenewal = () =>
  atStore(async (dispatch) => dispatch(entitlementVerified(await inTime(billing.cancel))));

export const restorePurchases = () =>
  atStore(async (dispatch) => {
    const entitlement = await inTime(billing.restore);
    if (entitlement) dispatch(entitlementVerified(entitlement));
    dispatch(toasted(entitlement ? membership.restored : membership.nothingToRestore));
  });

/** Moves the clock on, and renews the trust in a cached entitlement. Out of reach of the store, the cache stands. */
export const verifyMembership = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const cached = getState().membership.entitlement;
  if (!cached) return;
  dispatch(clockRead(new Date().toISOString()));
  const entitlement = await inTime(billing.getEntitlement).catch(() => null);
  if (entitlement && getState().membership.entitlement === cached) dispatch(entitlementVerified(entitlement));
};
