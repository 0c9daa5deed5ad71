import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoreGlyphsMutation } from '../../store/glyphs';
import { useAppDispatch } from '../../store/hooks';
import { isUnreachable } from '../../store/model/failure';
import { PAGE_SIZE, type Glyph } from '../../store/model/glyph';
import type { Calligrapher } from '../../store/model/library';
import { resultRows, type Lookup, type ResultRow, type Section } from '../../store/model/lookup';
import type { Search } from '../../store/model/search';
import { common, scriptNames } from '../../store/model/text/common';
import { dictionary } from '../../store/model/text/dictionary';
import { toasted } from '../../store/toast';
import { GlyphTile, tileStyles, useTileGrid } from '../glyph/GlyphTile';
import { openGlyph } from '../glyph/openGlyph';
import { Button } from '../ui/Button';
import { Failed } from '../ui/Notice';
import { Text } from '../ui/Text';
import { color, space, TOUCH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { EmptyResult } from './EmptyResult';
import type { Selection } from './useSelection';

interface Props {
  search: Search;
  lookups: Lookup[];
  directory: Calligrapher[];
  selection: Selection;
  onRetry: () => void;
}

function Heading({ char, section }: { char: string; section?: Section }) {
  return (
    <View role="heading" aria-level={2} style={styles.heading}>
      <Text preset="title">{char}</Text>
      {section && <Text preset="caption">{scriptNames[section.script]}</Text>}
      <View style={styles.rule} />
      {section && (
        <Text preset="small" tone="muted">
          {dictionary.glyphCount(section.count)}
        </Text>
      )}
    </View>
  );
}

function More({ search, char, section }: { search: Search; char: string; section: Section }) {
  const dispatch = useAppDispatch();
  const [fetchMore, { isLoading }] = useMoreGlyphsMutation();
  async function more() {
    const { error } = await fetchMore({
      search,
      char,
      script: section.script,
      offset: section.glyphs.length,
    });
    if (error) dispatch(toasted(isUnreachable(error) ? dictionary.offline : common.serverFailed));
  }
  return (
    <Button
      kind="quiet"
      label={dictionary.more(Math.min(section.remaining, PAGE_SIZE))}
      busy={isLoading}
      onPress={more}
    />
  );
}

export const Results = memo(function Results({ search, lookups, directory, selection, onRetry }: Props) {
  const dispatch = useAppDispatch();
  const list = useRef<FlashListRef<ResultRow>>(null);
  const { columns, side } = useTileGrid();
  const rows = useMemo(() => resultRows(lookups, columns), [columns, lookups]);
  const open = useCallback((glyph: Glyph) => dispatch(openGlyph(glyph)), [dispatch]);
  const { glyphs: chosen, toggle } = selection;
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [search]);

  function renderRow({ item: row }: { item: ResultRow }) {
    switch (row.kind) {
      case 'heading':
        return <Heading char={row.char} section={row.section} />;
      case 'tiles':
        return (
          <View style={tileStyles.row}>
            {row.glyphs.map((glyph, column) => (
              <GlyphTile
                key={column}
                glyph={glyph}
                side={side}
                onPress={chosen ? toggle : open}
                onLongPress={toggle}
                place={chosen ? chosen.findIndex(({ id }) => id === glyph.id) + 1 : undefined}
              />
            ))}
          </View>
        );
      case 'more':
        return <More search={search} char={row.char} section={row.section} />;
      case 'capped':
        return (
          <Text preset="label" tone="muted" center style={styles.capped}>
            {dictionary.capped}
          </Text>
        );
      case 'empty':
        return (
          <>
            <Heading char={row.char} />
            <EmptyResult page={row.page} search={search} directory={directory} />
          </>
        );
      case 'failed':
        return (
          <>
            <Heading char={row.char} />
            <Failed error={row.failure} onRetry={onRetry} offline={dictionary.offline} />
          </>
        );
    }
  }

  const jumpTo = (char: string) =>
    list.current?.scrollToIndex({ index: rows.findIndex((row) => row.char === char) });

  return (
    <>
      {lookups.length > 1 && (
        <View style={styles.jumps}>
          {lookups.map(({ char, page }) => (
            <Touchable
              key={char}
              label={dictionary.jumpTo(char)}
              onPress={() => jumpTo(char)}
              style={styles.jump}
            >
              <Text preset="title" tone={page?.total ? 'text' : 'muted'}>
                {char}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <FlashList
        drawDistance={side}
        ref={list}
        data={rows}
        renderItem={renderRow}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
});

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  rule: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: color.rule },
  capped: { padding: space.lg },
  jumps: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
  },
  jump: { width: TOUCH, flexShrink: 1, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
