import { ScrollView, StyleSheet, View } from 'react-native';
import { pruneKeptLookups } from '../../store/glyphs';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useLibraryStatusQuery } from '../../store/library';
import { INK_SHARE } from '../../store/model/glyph-view';
import type { LibraryStatus } from '../../store/model/library';
import { common, handOf, joined } from '../../store/model/text/common';
import { dictionary } from '../../store/model/text/dictionary';
import { recentsCleared } from '../../store/recents';
import { searched } from '../../store/search';
import { GlyphFigure } from '../glyph/GlyphFigure';
import { tileStyles, useTileGrid } from '../glyph/GlyphTile';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { Failed, Loading } from '../ui/Notice';
import { SectionTitle } from '../ui/Row';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);

function Recents() {
  const dispatch = useAppDispatch();
  const recents = useAppSelector((state) => state.recents);
  if (recents.length === 0) return null;
  function clear() {
    dispatch(recentsCleared());
    dispatch(pruneKeptLookups());
  }
  return (
    <>
      <SectionTitle title={dictionary.recent}>
        <Button kind="quiet" label={common.clear} onPress={clear} />
      </SectionTitle>
      <ChipRow>
        {recents.map(({ query, script, library, calligrapherId }) => (
          <Chip
            key={query}
            label={query}
            onPress={() => dispatch(searched({ text: query, script, library, calligrapherId }))}
          />
        ))}
      </ChipRow>
    </>
  );
}

function Featured({ status }: { status: LibraryStatus }) {
  const dispatch = useAppDispatch();
  const { side } = useTileGrid();
  const missing = sum(status.missing.map(({ images }) => images));
  return (
    <>
      <SectionTitle title={dictionary.featured} />
      <View style={[tileStyles.row, styles.wrap]}>
        {status.featured.map((glyph) => (
          <Touchable
            key={glyph.id}
            label={dictionary.lookUp(glyph.char)}
            onPress={() => dispatch(searched({ text: glyph.char }))}
            style={{ width: Math.floor(side) }}
          >
            <View style={tileStyles.square}>
              <GlyphFigure glyph={glyph} side={side * INK_SHARE} />
            </View>
            <Text preset="footnote" tone="muted" center numberOfLines={1} style={styles.hand}>
              {joined(' · ', glyph.char, glyph.caption.typeface ? common.typeface : handOf(glyph.caption))}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text preset="small" tone="muted" center style={styles.note}>
        {dictionary.holdings(sum(Object.values(status.historical)), sum(Object.values(status.typeface)))}
      </Text>
      {missing > 0 && !status.building && (
        <Text preset="small" tone="accent" center style={styles.note}>
          {dictionary.missing(missing)}
        </Text>
      )}
    </>
  );
}

/** What the dictionary shows before a search. */
export function Welcome() {
  const { data, error, refetch } = useLibraryStatusQuery();
  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled">
      <Recents />
      {data ? (
        <Featured status={data} />
      ) : error ? (
        <Failed error={error} onRetry={refetch} offline={dictionary.offline} />
      ) : (
        <Loading />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrap: { flexWrap: 'wrap' },
  hand: { paddingVertical: space.xs },
  note: { paddingHorizontal: space.xl, paddingBottom: space.md },
});
