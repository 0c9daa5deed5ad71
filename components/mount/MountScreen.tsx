import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import { applyChoice, vipItemsOf, withoutVipItems } from '../../store/model/mount/choices';
import { Recipe } from '../../store/model/mount/recipe';
import { suggestMountings } from '../../store/model/mount/suggestions';
import type { Project } from '../../store/model/project';
import { common } from '../../store/model/text/common';
import { mount, swapNotices, tabNames, TABS, type Tab } from '../../store/model/text/mount';
import { projectChanged } from '../../store/projects';
import { toasted } from '../../store/toast';
import { goToStep, Preparing } from '../frame/steps';
import { useMemberGate } from '../membership/useMemberGate';
import { Button } from '../ui/Button';
import { PermissionDialog } from '../ui/PermissionDialog';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { color, space, TOUCH } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { UndoRedo, useHistory } from '../ui/useHistory';
import { useSize } from '../ui/useSize';
import { kit } from './appKit';
import { editedPixels } from './draw/edit';
import { prepareWork, type Work } from './draw/filter/work';
import { PANELS } from './panels';
import { Preview } from './Preview';
import { SheetSize } from './SheetSize';
import { useExport } from './useExport';
import { useProjectImage } from './useProjectImage';

const workOf = (image: SkImage, project: Project) =>
  prepareWork(kit, kit.imageOf(editedPixels(kit, image, project)));

export function MountScreen({ project }: { project: Project }) {
  const work = useProjectImage(project, workOf);
  return work ? (
    <Studio project={project} work={work} />
  ) : (
    <Preparing title={mount.title} failed={work === null} />
  );
}

function Tabs({ tab, onChange }: { tab: Tab; onChange: (tab: Tab) => void }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((each) => (
        <Touchable
          key={each}
          role="tab"
          aria-selected={each === tab}
          label={tabNames[each]}
          onPress={() => onChange(each)}
          style={[styles.tab, each === tab && styles.openTab]}
        >
          <Text
            preset="caption"
            tone={each === tab ? 'accent' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {tabNames[each]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** A work that has never been mounted opens on the first suggestion. */
const openingRecipe = (project: Project, work: Work): Recipe =>
  Recipe.parse({
    ...project,
    ...(project.step !== 'mount' && suggestMountings(work.aspect, work.ground.kind)[0].choice),
  });

function Studio({ project, work }: { project: Project; work: Work }) {
  const dispatch = useAppDispatch();
  const isVip = useAppSelector(selectIsVip);
  const asMember = useMemberGate();
  const allow = (next: Recipe, action: () => void) =>
    vipItemsOf(next).length > 0 ? asMember(action) : action();
  const history = useHistory(() => openingRecipe(project, work), allow);
  const recipe = history.present;
  const [trial, setTrial] = useState<Recipe>();
  const [tab, setTab] = useState<Tab>('suggested');
  const [viewport, onLayout] = useSize();
  const { save, busy, denied, dismissDenial } = useExport(project, work);
  const locked = !isVip && vipItemsOf(recipe).length > 0;

  const { id } = project;
  useEffect(() => {
    dispatch(projectChanged(id, { ...recipe, step: 'mount' }));
  }, [dispatch, id, recipe]);

  function change(choice: Partial<Recipe>) {
    const { recipe: next, swapped } = applyChoice(recipe, choice);
    setTrial(undefined);
    history.step(next, () => swapped && dispatch(toasted(swapNotices[swapped])));
  }

  const Panel = PANELS[tab];
  const actions = (
    <>
      <UndoRedo history={history} />
      <Button
        kind="primary"
        label={common.save}
        busy={busy}
        onPress={() => allow(recipe, () => save(recipe))}
        style={styles.save}
      />
    </>
  );
  return (
    <Screen title={mount.title} actions={actions} onBack={() => goToStep(id, 'edit')}>
      <View
        style={[styles.stage, { backgroundColor: (trial ?? recipe).wallColor ?? color.sunken }]}
        onLayout={onLayout}
      >
        {viewport && <Preview work={work} recipe={trial ?? recipe} viewport={viewport} />}
      </View>
      {locked && (
        <View style={styles.locked}>
          <Text preset="small" style={styles.lockedWords}>
            {mount.lapsed}
          </Text>
          <Button kind="quiet" label={mount.useFree} onPress={() => change(withoutVipItems(recipe))} />
        </View>
      )}
      <SheetSize aspect={work.aspect} recipe={trial ?? recipe} onChange={(sheetCm) => change({ sheetCm })} />
      <Tabs tab={tab} onChange={setTab} />
      <View style={styles.panel}>
        <Panel
          work={work}
          recipe={recipe}
          change={change}
          tryOut={(choice) => !locked && setTrial({ ...recipe, ...choice })}
        />
      </View>
      {denied && <PermissionDialog reason={common.photosDenied} onClose={dismissDenial} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { marginLeft: space.xs },
  stage: { flex: 1 },
  locked: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    backgroundColor: color.accentWash,
  },
  lockedWords: { flex: 1 },
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: color.rule,
  },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  openTab: { borderColor: color.accent },
  // One height for every tab, so that the preview does not jump.
  panel: { height: 214, justifyContent: 'center' },
});
