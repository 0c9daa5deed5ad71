import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useGlyphQuery } from '../../store/glyphs';
import { useAppDispatch } from '../../store/hooks';
import { isUnreachable } from '../../store/model/failure';
import { COMPARE_LEAST, COMPARE_MOST, INK_SHARE } from '../../store/model/glyph-view';
import { common, saveFailure } from '../../store/model/text/common';
import { dictionary, glyphLabel } from '../../store/model/text/dictionary';
import { files } from '../../store/services/files';
import { savePicture, sharePicture } from '../../store/services/photos';
import { toasted } from '../../store/toast';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Loading, Notice } from '../ui/Notice';
import { PermissionDialog } from '../ui/PermissionDialog';
import { Screen, useColumnWidth } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, space } from '../ui/tokens';
import { useBusy } from '../ui/useBusy';
import { useWords } from '../ui/useWords';
import { GlyphCaption } from './GlyphCaption';
import { GlyphFigure } from './GlyphFigure';
import { GridChoice, PracticeGrid } from './PracticeGrid';
import { snapshot } from './snapshot';

const IMAGE_PATH = 'comparison.png';
const WIDE = 600;

function Cell({ id, side }: { id: string; side: number }) {
  const say = useWords();
  const { data: glyph, error } = useGlyphQuery(id);
  const square = { width: side, height: side };
  if (!glyph) {
    return (
      <View style={[styles.square, square]}>
        {error ? (
          <Text tone="muted" center>
            {isUnreachable(error) ? common.offline : dictionary.gone}
          </Text>
        ) : (
          <Loading />
        )}
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={say(glyphLabel(glyph))} style={{ width: side }}>
      <View style={[styles.square, square]}>
        <GlyphFigure glyph={glyph} side={side * INK_SHARE} />
        <Svg {...square} style={StyleSheet.absoluteFill}>
          <PracticeGrid side={side} />
        </Svg>
      </View>
      <GlyphCaption caption={glyph.caption} />
    </View>
  );
}

export function CompareScreen({ ids }: { ids: string[] }) {
  const dispatch = useAppDispatch();
  const say = useWords();
  const sheet = useRef<View>(null);
  const [busy, run] = useBusy();
  const [denied, setDenied] = useState(false);
  const width = useColumnWidth();
  const columns = width >= WIDE && ids.length > 2 && ids.length !== 4 ? 3 : 2;
  const side = Math.floor((width - 2 * space.lg - (columns - 1) * space.md) / columns);

  const send = (to: (path: string, name: string) => Promise<'saved' | 'denied' | void>) =>
    run(async () => {
      try {
        await files.copyIn(await snapshot(sheet), IMAGE_PATH);
        const outcome = await to(IMAGE_PATH, say(dictionary.compare));
        setDenied(outcome === 'denied');
        if (outcome === 'saved') dispatch(toasted(dictionary.imageSaved));
      } catch (error) {
        dispatch(toasted(saveFailure(error)));
      }
    });

  if (ids.length < COMPARE_LEAST || ids.length > COMPARE_MOST) {
    return (
      <Screen title={dictionary.compare}>
        <Notice title={dictionary.selectHint}>
          <Button label={common.goHome} onPress={() => router.dismissTo('/')} />
        </Notice>
      </Screen>
    );
  }
  return (
    <Screen
      title={dictionary.compare}
      actions={
        <IconButton icon={Share} label={common.share} disabled={busy} onPress={() => send(sharePicture)} />
      }
    >
      <ScrollView tabIndex={0}>
        <View ref={sheet} collapsable={false} style={styles.sheet}>
          {ids.map((id) => (
            <Cell key={id} id={id} side={side} />
          ))}
        </View>
      </ScrollView>
      <View style={styles.controls}>
        <GridChoice />
        <Button kind="primary" label={dictionary.saveImage} busy={busy} onPress={() => send(savePicture)} />
      </View>
      {denied && <PermissionDialog reason={common.photosDenied} onClose={() => setDenied(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    backgroundColor: color.ground,
  },
  square: { alignItems: 'center', justifyContent: 'center', backgroundColor: color.surface },
  controls: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});
