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
import { useThumbnail, type ThumbnailView } from './thumbnails';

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
  /** With no controls under it, a gallery has room for larger pictures. */
  large?: boolean;
}

const RING = 4;
const CAPTION_HEIGHT = 42;

function Thumbnail({ work, view, option, side }: Omit<Props, 'options'> & { option: Option; side: number }) {
  const locked = !useAppSelector(selectIsVip) && option.isVip;
  const pixels = useThumbnail(work, option.shown, view, side);
  const square = { width: side, height: side };
  return (
    <Touchable
      role="radio"
      aria-checked={option.chosen}
      label={locked ? joined(', ', option.names, mount.forMembers) : option.names}
      onPress={option.choose}
      style={[styles.option, { width: side + 2 * RING + space.xs }]}
    >
      <View style={[styles.ring, option.chosen && styles.chosen]}>
        <View
          style={[styles.picture, square, pixels && { backgroundColor: option.shown.wallColor ?? undefined }]}
        >
          {pixels && <PixelView pixels={pixels} size={fitInside(pixels, square)} />}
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
export function Gallery({ work, view, options, large }: Props) {
  const side = large ? 132 : 72;
  const [first] = useState(() => Math.max(0, options.findIndex(({ chosen }) => chosen) - 1));
  return (
    <View style={{ height: side + 2 * RING + CAPTION_HEIGHT }}>
      <FlashList
        horizontal
        data={options}
        initialScrollIndex={first > 1 ? first : undefined}
        drawDistance={side}
        keyExtractor={({ names }) => names.en}
        renderItem={({ item }) => (
          <Thumbnail key={item.names.en} work={work} view={view} option={item} side={side} />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md - 2 },
  option: { paddingHorizontal: 2, paddingTop: 6, gap: 2 },
  ring: { padding: RING - 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  chosen: { borderColor: color.accent },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: color.sunken,
  },
  lock: { position: 'absolute', right: RING, bottom: RING },
});
