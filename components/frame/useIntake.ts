import { launchImageLibraryAsync } from 'expo-image-picker';
import { useAppDispatch } from '../../store/hooks';
import { PhotoError, type Picked } from '../../store/model/photo';
import { intakeFailure } from '../../store/model/text/frame';
import { startProject } from '../../store/projects';
import { toasted } from '../../store/toast';
import { useBusy } from '../ui/useBusy';

/** The system's picker needs no permission. In a browser it rejects a file that is not an image. */
async function pickPhoto(): Promise<Picked | undefined> {
  const result = await launchImageLibraryAsync({ mediaTypes: 'images', exif: true, quality: 1 }).catch(() =>
    Promise.reject(new PhotoError('not-image')),
  );
  return result.assets?.[0];
}

/** Turns a photograph into a project, or says why it cannot. */
export function useIntake(onStarted: (id: string) => void) {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  async function take(source: Promise<Picked | undefined>) {
    try {
      const picked = await source;
      if (picked) await run(async () => onStarted(await dispatch(startProject(picked))));
    } catch (error) {
      dispatch(toasted(intakeFailure(error)));
    }
  }
  return { busy, take, pick: () => take(pickPhoto()) };
}
