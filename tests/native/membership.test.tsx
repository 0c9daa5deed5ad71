import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { makeStore } from '../../store';
import { glyphDetailOpened } from '../../store/ads';
import { cancelRenewal, subscribe, verifyMembership } from '../../store/billing';
import { selectIsVip } from '../../store/membership';
import { EMPTY_LEDGER } from '../../store/model/ledger';
import { ads } from '../../store/services/ads';
import { LEDGER_KEY } from '../../store/services/billing';
import { launch, press } from '../support/native/app';
import { device } from '../support/native/device';

afterEach(() => jest.useRealTimers());

async function isVipOn(store, day: number) {
  jest.setSystemTime(Date.UTC(2027, 0, day, 12));
  await store.dispatch(verifyMembership());
  return selectIsVip(store.getState());
}

async function memberSinceNewYear() {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 1) });
  const store = makeStore();
  expect(await store.dispatch(subscribe('yearly'))).toBe(true);
  return store;
}

it('trusts the cache for seven days offline, and no longer if the clock is set back', async () => {
  const store = await memberSinceNewYear();
  expect(await isVipOn(store, 10)).toBe(true);
  device.online = false;
  expect([await isVipOn(store, 16), await isVipOn(store, 18), await isVipOn(store, 11)]).toEqual([
    true,
    false,
    false,
  ]);
  device.online = true;
  expect(await isVipOn(store, 19)).toBe(true);
});

it('ends a cancelled trial when the trial ends, for good', async () => {
  const store = await memberSinceNewYear();
  await store.dispatch(cancelRenewal());
  expect([await isVipOn(store, 7), await isVipOn(store, 8), await isVipOn(store, 2)]).toEqual([
    true,
    false,
    false,
  ]);
});

it.each(['slow', 'refusing'])('changes nothing and shows an error when the store is %s', async (conduct) => {
  jest.useFakeTimers();
  const ledger = JSON.stringify({ ...EMPTY_LEDGER, conduct });
  await AsyncStorage.setItem(LEDGER_KEY, ledger);
  const store = makeStore();
  const buying = store.dispatch(subscribe('monthly'));
  await jest.advanceTimersByTimeAsync(60_000);
  expect([await buying, await AsyncStorage.getItem(LEDGER_KEY), store.getState().toast.en]).toEqual([
    false,
    ledger,
    expect.stringContaining('Nothing has changed'),
  ]);
});

it('gives an interstitial at every fifth detail, none that fails to load, and none to members', async () => {
  const shown = async (store) => {
    const seen = [];
    for (let n = 1; n <= 10; n++) if (await store.dispatch(glyphDetailOpened())) seen.push(n);
    return seen;
  };
  expect(await shown(makeStore())).toEqual([5, 10]);
  jest.spyOn(ads, 'showInterstitial').mockRejectedValueOnce(new Error('no fill'));
  expect(await shown(makeStore())).toEqual([10]);
  expect(await shown(await memberSinceNewYear())).toEqual([]);
});

it('check 12: restores a subscription after a reinstall', async () => {
  await makeStore().dispatch(subscribe('monthly'));
  await launch('/me');
  await screen.findByText('Not a member');
  await press('Restore purchases');
  await screen.findByText(/^Member on trial until/);
});
