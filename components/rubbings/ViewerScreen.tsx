import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { Box } from '../../store/model/glyph';
import type { Rubbing } from '../../store/model/library';
import { markAt } from '../../store/model/page-view';
import { common, handOf, joined } from '../../store/model/text/common';
import { rubbings } from '../../store/model/text/rubbings';
import { useRubbingQuery } from '../../store/rubbings';
import { openDictionary } from '../dictionary/openDictionary';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FavouriteStar } from '../ui/FavouriteStar';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, space } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { Absent } from './Absent';
import { DownloadButton, DownloadProgress } from './DownloadButton';
import { PageView } from './PageView';

interface Opening {
  pageIndex?: number;
  mark?: Box;
}

export function ViewerScreen({ id, ...opening }: { id: string } & Opening) {
  const query = useRubbingQuery(id);
  const isVip = useAppSelector(selectIsVip);
  const rubbing = query.data;
  if (!rubbing?.pages.length) return <Absent query={query} />;
  if (isVip || !rubbing.work.isVipOnly) return <Reader rubbing={rubbing} {...opening} />;
  return (
    <Screen title={rubbing.work.titles}>
      <Notice icon={Lock} title={rubbings.membersOnly}>
        <Button kind="primary" label={rubbings.upgrade} onPress={() => router.push('/membership')} />
      </Notice>
    </Screen>
  );
}

function FindDialog({ char, onClose }: { char: string; onClose: () => void }) {
  const dispatch = useAppDispatch();
  function find() {
    onClose();
    dispatch(openDictionary(char));
  }
  return (
    <Dialog title={char || rubbings.noMark} onClose={onClose}>
      <Button kind="primary" label={char ? rubbings.find : rubbings.openSearch} onPress={find} />
    </Dialog>
  );
}

function Reader({ rubbing, pageIndex, mark }: { rubbing: Rubbing } & Opening) {
  const { work, pages } = rubbing;
  const [place, setPlace] = useState(() =>
    Math.max(
      0,
      pages.findIndex(({ index }) => index === pageIndex),
    ),
  );
  const [held, setHeld] = useState<string>();
  const [viewport, onLayout] = useSize();
  const page = pages[place];
  // Pages run from right to left, so the next is to the left, and is drawn in by a swipe to the right.
  const turn = useCallback(
    (by: number) => setPlace((at) => Math.min(pages.length - 1, Math.max(0, at + by))),
    [pages.length],
  );
  const hold = useCallback(
    (x: number, y: number) => setHeld((page && markAt(page, x, y)?.char) ?? ''),
    [page],
  );

  const actions = (
    <>
      <DownloadButton rubbing={rubbing} />
      <FavouriteStar kind="work" record={work} />
    </>
  );
  return (
    <Screen title={work.titles} actions={actions}>
      <DownloadProgress work={work} />
      <View style={styles.stage} onLayout={onLayout}>
        {viewport && page && (
          <PageView
            key={place}
            page={page}
            label={rubbings.page(place + 1)}
            viewport={viewport}
            mark={page.index === pageIndex ? mark : undefined}
            onSwipe={turn}
            onHold={hold}
          />
        )}
      </View>
      <View style={styles.footer}>
        <IconButton
          icon={ChevronLeft}
          label={rubbings.next}
          disabled={place === pages.length - 1}
          onPress={() => turn(1)}
        />
        <View style={styles.counter}>
          <Text preset="caption" center aria-live="polite">
            {joined(' · ', work.typeface ? common.typeface : handOf(work), `${place + 1} / ${pages.length}`)}
          </Text>
          <Text preset="small" tone="muted" center>
            {work.typeface ? rubbings.modelSheet : rubbings.pressHint}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={rubbings.previous}
          disabled={place === 0}
          onPress={() => turn(-1)}
        />
      </View>
      {held !== undefined && <FindDialog char={held} onClose={() => setHeld(undefined)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: color.sunken },
  footer: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingVertical: space.sm },
  counter: { flex: 1 },
});
