import { router } from 'expo-router';
import { useState } from 'react';
import { saveExport } from '../../store/exporting';
import { useAppDispatch } from '../../store/hooks';
import { selectIsVip } from '../../store/membership';
import type { Recipe } from '../../store/model/mount/recipe';
import { EXPORT_SIDES, type Project } from '../../store/model/project';
import { saveFailure } from '../../store/model/text/common';
import { titleOf } from '../../store/model/text/frame';
import { mount } from '../../store/model/text/mount';
import { toasted } from '../../store/toast';
import { useBusy } from '../ui/useBusy';
import { useWords } from '../ui/useWords';
import { kit } from './appKit';
import type { Work } from './draw/filter/work';
import { renderMount } from './draw/mount';

const THUMBNAIL_PX = 540;

/** Lets the busy state show before drawing takes the thread. */
const nextPaint = () => new Promise((resume) => requestAnimationFrame(() => setTimeout(resume, 0)));

export function useExport(project: Project, work: Work) {
  const dispatch = useAppDispatch();
  const say = useWords();
  const [busy, run] = useBusy();
  const [denied, setDenied] = useState(false);

  const save = (recipe: Recipe) =>
    run(async () => {
      await nextPaint();
      const png = (longSide: number) => kit.encode(renderMount(kit, work, recipe, longSide), 'png');
      const isVip = dispatch((_, getState) => selectIsVip(getState()));
      try {
        const image = png(isVip ? EXPORT_SIDES.member : EXPORT_SIDES.free);
        if (
          (await dispatch(saveExport(project, say(titleOf(project)), image, png(THUMBNAIL_PX)))) === 'denied'
        )
          return setDenied(true);
        dispatch(toasted(mount.saved));
        router.dismissTo('/frame');
      } catch (error) {
        dispatch(toasted(saveFailure(error)));
      }
    });
  return { save, busy, denied, dismissDenial: () => setDenied(false) };
}
