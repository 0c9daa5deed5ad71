import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { glyphDetailOpened } from '../../store/ads';
import { useAppDispatch } from '../../store/hooks';
import { common } from '../../store/model/text/common';
import { membership } from '../../store/model/text/membership';
import type { Ad } from '../../store/services/ads';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Each mounting of this is one Glyph detail opened. */
export function Interstitial() {
  const dispatch = useAppDispatch();
  const [ad, setAd] = useState<Ad | null>(null);
  useEffect(() => {
    dispatch(glyphDetailOpened()).then(setAd);
  }, [dispatch]);
  if (!ad) return null;

  function upgrade() {
    setAd(null);
    router.push('/membership');
  }
  return (
    <Dialog title={ad.headline} message={ad.body} closeLabel={common.close} onClose={() => setAd(null)}>
      <Button label={membership.removeAds} onPress={upgrade} />
    </Dialog>
  );
}
