import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectFavourites } from '../../store/favourites';
import { useGlyphQuery } from '../../store/glyphs';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { favouritePicturePath, type Favourite } from '../../store/model/favourite';
import { common } from '../../store/model/text/common';
import { me } from '../../store/model/text/me';
import { useFavouriteWorkQuery } from '../../store/rubbings';
import { GlyphTile, tileStyles, useTileGrid } from '../glyph/GlyphTile';
import { openGlyph } from '../glyph/openGlyph';
import { BrowseButton } from '../rubbings/Absent';
import { openRubbing } from '../rubbings/openRubbing';
import { WorkRow } from '../rubbings/WorkRow';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';

const KINDS = [
  { value: 'glyph', label: me.glyphs },
  { value: 'work', label: common.rubbings },
] as const;

function FavouriteGlyph({ id, side }: { id: string; side: number }) {
  const dispatch = useAppDispatch();
  const { currentData: glyph, isError } = useGlyphQuery(id);
  return (
    <View style={[styles.cell, { minHeight: side + 68 }]}>
      {glyph ? (
        <GlyphTile glyph={glyph} side={side} onPress={() => dispatch(openGlyph(glyph))} />
      ) : (
        <View style={[tileStyles.square, { width: side }]}>
          {isError && <Text tone="muted">{common.offline}</Text>}
        </View>
      )}
    </View>
  );
}

function FavouriteWork({ id }: { id: string }) {
  const { currentData: work } = useFavouriteWorkQuery(id);
  return work ? (
    <WorkRow work={work} file={favouritePicturePath('work', id)} />
  ) : (
    <Row title={work === null ? id : ''} onPress={() => openRubbing(id)} />
  );
}

export function FavouritesScreen() {
  const [kind, setKind] = useState<Favourite['kind']>('glyph');
  const favourites = useAppSelector((state) => selectFavourites(state, kind));
  const { columns, side } = useTileGrid();
  const glyphs = kind === 'glyph';
  return (
    <Screen
      title={me.favourites}
      actions={<Segmented label={me.favourites} options={KINDS} value={kind} onChange={setKind} />}
    >
      {favourites.length === 0 ? (
        <Notice icon={Star} title={me.noFavourites} detail={me.howToFavourite}>
          {glyphs ? <Button label={common.goHome} onPress={() => router.dismissTo('/')} /> : <BrowseButton />}
        </Notice>
      ) : (
        <FlashList
          key={`${kind} ${columns}`}
          data={favourites}
          numColumns={glyphs ? columns : 1}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) =>
            glyphs ? <FavouriteGlyph id={item.refId} side={side} /> : <FavouriteWork id={item.refId} />
          }
          contentContainerStyle={glyphs ? styles.grid : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg - space.sm / 2 },
  cell: { alignItems: 'center', paddingBottom: space.md },
});
