import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import { membership } from '../../store/model/text/membership';
import { ads, type Ad } from '../../store/services/ads';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { color, COLUMN, space } from '../ui/tokens';
import { useOnWake } from '../ui/useOnWake';

export function Banner() {
  return useAppSelector(selectIsVip) ? null : <LoadedBanner />;
}

function LoadedBanner() {
  const [ad, setAd] = useState<Ad | null>(null);
  useOnWake(useCallback(() => ads.showBanner().then(setAd, () => setAd(null)), []));
  if (!ad) return null;
  return (
    <View testID="ad-banner" style={styles.banner}>
      <View style={styles.words}>
        <Text preset="small">{ad.headline}</Text>
        <Text preset="small" tone="muted" numberOfLines={1}>
          {ad.body}
        </Text>
      </View>
      <Button kind="quiet" label={membership.removeAds} onPress={() => router.push('/membership')} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: color.sunken,
  },
  words: { flex: 1 },
});
