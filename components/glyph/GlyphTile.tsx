import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from '../../store/model/glyph';
import { INK_SHARE } from '../../store/model/glyph-view';
import { glyphLabel } from '../../store/model/text/dictionary';
import { useColumnWidth } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, radius, space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { GlyphCaption } from './GlyphCaption';
import { GlyphFigure } from './GlyphFigure';

const WIDEST_TILE = 150;

export const tileStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: color.rule,
    borderRadius: radius.sm,
    backgroundColor: color.surface,
  },
});

/** Three tiles a row on a phone, and more on a wider screen. */
export function useTileGrid() {
  const room = useColumnWidth() - 2 * space.lg + space.sm;
  const columns = Math.max(3, Math.ceil(room / WIDEST_TILE));
  return { columns, side: room / columns - space.sm };
}

interface Props {
  glyph: Glyph;
  side: number;
  onPress: (glyph: Glyph) => void;
  onLongPress?: (glyph: Glyph) => void;
  /** While tiles are being selected: its place among them from 1, or 0. */
  place?: number;
}

export const GlyphTile = memo(function GlyphTile({ glyph, side, onPress, onLongPress, place }: Props) {
  return (
    <Touchable
      testID="glyph-tile"
      label={glyphLabel(glyph)}
      {...(place !== undefined && { role: 'checkbox', 'aria-checked': place > 0 })}
      onPress={() => onPress(glyph)}
      onLongPress={onLongPress && (() => onLongPress(glyph))}
      style={{ width: side }}
    >
      <View style={[tileStyles.square, !!place && styles.selected]}>
        <GlyphFigure glyph={glyph} side={side * (glyph.outline ? INK_SHARE : 0.9)} />
        {place !== undefined && (
          <View style={[styles.mark, place > 0 && styles.marked]}>
            <Text preset="small" tone="inverse">
              {place > 0 ? String(place) : ''}
            </Text>
          </View>
        )}
      </View>
      <GlyphCaption caption={glyph.caption} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  selected: { borderColor: color.accent, backgroundColor: color.accentWash },
  mark: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.surface,
  },
  marked: { borderColor: color.accent, backgroundColor: color.accent },
});
