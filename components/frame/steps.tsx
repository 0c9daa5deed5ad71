import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useState, type ComponentType } from 'react';
import { useAppSelector } from '../../store/hooks';
import type { Project } from '../../store/model/project';
import { frame } from '../../store/model/text/frame';
import { mount } from '../../store/model/text/mount';
import { selectProject } from '../../store/projects';
import { loadSkia } from '../mount/loadSkia';
import { Button } from '../ui/Button';
import { Failed, Loading, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import type { Label } from '../ui/useWords';

type Step = ComponentType<{ project: Project }>;

/** Steps replace one another, so that only one holds the work's pixels. */
export const goToStep = (id: string, step: 'crop' | 'edit' | 'mount') =>
  router.replace(`/project/${id}/${step}`);

export const goToMyWorks = () => router.dismissTo('/frame');

function DeadEnd({ title, reason }: { title: Label; reason: Label }) {
  return (
    <Screen title={title}>
      <Notice title={reason}>
        <Button label={frame.myWorks} onPress={goToMyWorks} />
      </Notice>
    </Screen>
  );
}

export function Preparing({ title, failed }: { title: Label; failed?: boolean }) {
  if (failed) return <DeadEnd title={title} reason={frame.unreadable} />;
  return (
    <Screen title={title}>
      <Loading label={mount.preparing} />
    </Screen>
  );
}

/** Gives a step the project that the address names. */
export function ProjectStep({ step: Step }: { step: Step }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useAppSelector((state) => selectProject(state, id));
  return project ? (
    <Step key={id} project={project} />
  ) : (
    <DeadEnd title={frame.myWorks} reason={frame.gone} />
  );
}

const loadStudio = () => loadSkia().then(() => import('./studio'));

/** Fetches the renderer ahead of need. The step that needs it says so if that fails. */
export const preloadStudio = () => void loadStudio().catch(() => {});

/** A step that draws with Skia, which no look-up should wait for. */
export function StudioStep({ name, title }: { name: 'EditScreen' | 'MountScreen'; title: Label }) {
  const [studio, setStudio] = useState<Awaited<ReturnType<typeof loadStudio>> | null>();
  const load = useCallback(() => void loadStudio().then(setStudio, () => setStudio(null)), []);
  useEffect(load, [load]);
  if (studio) return <ProjectStep step={studio[name]} />;
  if (studio === undefined) return <Preparing title={title} />;
  return (
    <Screen title={title}>
      <Failed error={{ kind: 'offline' }} onRetry={load} />
    </Screen>
  );
}
