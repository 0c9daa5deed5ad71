import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { Localized } from '../../store/model/language';
import type { Recipe } from '../../store/model/mount/recipe';
import { joined } from '../../store/model/text/common';
import { mount } from '../../store/model/text/mount';
import { VipBadge } from '../membership/VipBadge';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { fitInside } from '../ui/useSize';
import type { Work } from './draw/filter/work';
import { PixelView } from './PixelView';
import { THUMBNAIL_SIDE, useThumbnail, type ThumbnailView } from './thumbnails';

export interface Option {
  names: Localized;
  isVip: boolean;
  chosen: boolean;
  /** What its thumbnail shows. */
  shown: Recipe;
  choose: () => void;
}

interface Props {
  work: Work;
  view: ThumbnailView;
  options: Option[];
}

const RING = 4;
const SQUARE = { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE };

function Thumbnail({ work, view, option }: Omit<Props, 'options'> & { option: Option }) {
  const locked = !useAppSelector(selectIsVip) && option.isVip;
  const pixels = useThumbnail(work, option.shown, view);
  return (
    <Touchable
      role="radio"
      aria-checked={option.chosen}
      label={locked ? joined(', ', option.names, mount.forMembers) : option.names}
      onPress={option.choose}
      style={styles.option}
    >
      <View style={[styles.ring, option.chosen && styles.chosen]}>
        <View style={[styles.picture, pixels && { backgroundColor: option.shown.wallColor ?? undefined }]}>
          {pixels && <PixelView pixels={pixels} size={fitInside(pixels, SQUARE)} />}
        </View>
        {locked && <VipBadge style={styles.lock} />}
      </View>
      <Text
        preset="footnote"
        tone={option.chosen ? 'accent' : 'text'}
        center
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {option.names}
      </Text>
    </Touchable>
  );
}

/** A strip of choices, each shown on the maker's own work. Only those in view are drawn. */
export function Gallery({ work, view, options }: Props) {
  const [first] = useState(() => Math.max(0, options.findIndex(({ chosen }) => chosen) - 1));
  return (
    <View style={styles.gallery}>
      <FlashList
        horizontal
        data={options}
        initialScrollIndex={first > 1 ? first : undefined}
        drawDistance={THUMBNAIL_SIDE}
        keyExtractor={({ names }) => names.en}
        renderItem={({ item }) => <Thumbnail key={item.names.en} work={work} view={view} option={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { height: THUMBNAIL_SIDE + 2 * RING + 42 },
  strip: { paddingHorizontal: space.md - 2 },
  option: { width: THUMBNAIL_SIDE + 2 * RING + space.xs, paddingHorizontal: 2, paddingTop: 6, gap: 2 },
  ring: { padding: RING - 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  chosen: { borderColor: color.accent },
  picture: {
    ...SQUARE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: color.sunken,
  },
  lock: { position: 'absolute', right: RING, bottom: RING },
});
