import type { AppThunk } from '.';
import { selectIsVip } from './membership';
import { ads, type Ad } from './services/ads';
import { settingsChanged } from './settings';

const INTERSTITIAL_EVERY = 5;

/** Counts a Glyph detail, and gives the interstitial if one is due and loads. */
export const glyphDetailOpened = (): AppThunk<Promise<Ad | null>> => async (dispatch, getState) => {
  if (selectIsVip(getState())) return null;
  const adCounter = (getState().settings.adCounter + 1) % INTERSTITIAL_EVERY;
  dispatch(settingsChanged({ adCounter }));
  return adCounter === 0 ? ads.showInterstitial().catch(() => null) : null;
};
