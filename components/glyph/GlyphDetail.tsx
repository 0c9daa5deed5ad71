import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { glyphsKnown, useGlyphQuery } from '../../store/glyphs';
import { useAppDispatch } from '../../store/hooks';
import { isRefusal } from '../../store/model/failure';
import type { Glyph } from '../../store/model/glyph';
import { common, handOf, joined, scriptPhrase } from '../../store/model/text/common';
import { dictionary, periodOf } from '../../store/model/text/dictionary';
import { Interstitial } from '../membership/Interstitial';
import { openRubbing } from '../rubbings/openRubbing';
import { Button } from '../ui/Button';
import { FavouriteStar } from '../ui/FavouriteStar';
import { IconButton } from '../ui/IconButton';
import { Failed, Loading, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, space } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { GlyphStage } from './GlyphStage';
import { GridChoice } from './PracticeGrid';
import { useVersions } from './useVersions';

export function GlyphDetail({ id }: { id: string }) {
  const { data, error, refetch } = useGlyphQuery(id);
  // The address follows a swipe, so that it can be shared; the screen stays the one that was opened.
  const [opened, setOpened] = useState(data);
  if (data && !opened) setOpened(data);
  if (opened) return <Versions opened={opened} />;
  return (
    <Screen title={common.dictionary}>
      {!error ? (
        <Loading />
      ) : isRefusal(error) ? (
        <Notice title={dictionary.gone}>
          <Button label={common.goHome} onPress={() => router.dismissTo('/')} />
        </Notice>
      ) : (
        <Failed error={error} onRetry={refetch} offline={dictionary.offline} />
      )}
    </Screen>
  );
}

function originOf({ caption, format }: Glyph) {
  if (caption.typeface) return dictionary.fromTypeface;
  return format === 'hd' ? dictionary.unretouched : dictionary.traced;
}

function Versions({ opened }: { opened: Glyph }) {
  const dispatch = useAppDispatch();
  const [size, onLayout] = useSize();
  const { glyph, show, previous, next, place, total } = useVersions(opened);
  const turnTo = useCallback(
    (version?: Glyph) => {
      if (!version) return;
      show(version);
      dispatch(glyphsKnown([version]));
      router.setParams({ id: version.id });
    },
    [dispatch, show],
  );
  const onSwipe = useCallback(
    (direction: number) => turnTo(direction < 0 ? next : previous),
    [next, previous, turnTo],
  );

  return (
    <Screen
      title={joined(' · ', glyph.char, scriptPhrase(glyph.script))}
      actions={<FavouriteStar kind="glyph" record={glyph} />}
    >
      <View style={styles.stage} onLayout={onLayout}>
        {size && <GlyphStage key={glyph.id} glyph={glyph} size={size} onSwipe={onSwipe} />}
      </View>
      <View style={styles.versions}>
        <IconButton
          icon={ChevronLeft}
          label={dictionary.previous}
          disabled={!previous}
          onPress={() => turnTo(previous)}
        />
        <View style={styles.caption} aria-live="polite">
          <Text preset="title" center numberOfLines={1}>
            {handOf(glyph.caption)}
          </Text>
          <Text preset="caption" tone="muted" center numberOfLines={2} style={styles.work}>
            {joined(' · ', glyph.caption.work, periodOf(glyph.caption))}
          </Text>
          <Text preset="small" tone="muted" center>
            {joined(' · ', `${place} / ${total}`, originOf(glyph))}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={dictionary.next}
          disabled={!next}
          onPress={() => turnTo(next)}
        />
      </View>
      <View style={styles.controls}>
        <GridChoice />
        <Button
          icon={BookOpen}
          label={dictionary.openSource}
          disabled={glyph.pageIndex === null}
          onPress={() => openRubbing(glyph.workId, glyph.pageIndex, glyph.box)}
        />
      </View>
      <Interstitial />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  versions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, paddingTop: space.md },
  caption: { flex: 1, minHeight: 86, justifyContent: 'center' },
  work: { paddingBottom: 2 },
  controls: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
