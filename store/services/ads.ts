import type { Localized } from '../model/language';
import { membership } from '../model/text/membership';

export interface Ad {
  headline: Localized;
  body: Localized;
}

/** Each call gives the ad to draw, and rejects when none can be loaded. */
export interface AdService {
  showBanner(): Promise<Ad>;
  showInterstitial(): Promise<Ad>;
}

const placeholder = async (): Promise<Ad> => ({ headline: membership.adHeadline, body: membership.adBody });

/** The local service: a placeholder that says what it is, and needs no network. */
export const ads: AdService = { showBanner: placeholder, showInterstitial: placeholder };
