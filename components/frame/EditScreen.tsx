import type { SkImage } from '@shopify/react-native-skia';
import FlipHorizontal from 'lucide-react-native/icons/arrow-left-right';
import FlipVertical from 'lucide-react-native/icons/arrow-up-down';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import {
  CROP_RATIOS,
  cropOfRatio,
  Edit,
  flipped,
  frameOf,
  MAX_TILT,
  tilted,
  tiltOf,
  turned,
  UNEDITED,
} from '../../store/model/edit';
import { pixelsOf } from '../../store/model/mount/layout';
import type { Project } from '../../store/model/project';
import { frame } from '../../store/model/text/frame';
import { projectChanged } from '../../store/projects';
import { kit } from '../mount/appKit';
import { editedPixels, sizeOf } from '../mount/draw/edit';
import { resized } from '../mount/draw/filter/work';
import { PixelView } from '../mount/PixelView';
import { useProjectImage } from '../mount/useProjectImage';
import { Button } from '../ui/Button';
import { Chip, ChipRow } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';
import { space } from '../ui/tokens';
import { UndoRedo, useHistory } from '../ui/useHistory';
import { CropBox } from './CropBox';
import { Stage } from './Stage';
import { goToStep, Preparing } from './steps';

const PREVIEW_SIDE = 1500;

function previewOf(image: SkImage): SkImage {
  const { width, height } = pixelsOf(
    sizeOf(image),
    Math.min(PREVIEW_SIDE, Math.max(image.width(), image.height())),
  );
  return kit.imageOf(resized(kit, image, width, height));
}

export function EditScreen({ project }: { project: Project }) {
  const image = useProjectImage(project, previewOf);
  return image ? (
    <Editor project={project} image={image} />
  ) : (
    <Preparing title={frame.edit} failed={image === null} />
  );
}

/** `ratio` is the crop's width over its height while its shape is fixed. */
type Step = Edit & { ratio: number | null };

function Editor({ project, image }: { project: Project; image: SkImage }) {
  const dispatch = useAppDispatch();
  const history = useHistory((): Step => ({ ...Edit.parse(project), ratio: null }));
  const edit = history.present;
  const [slid, setSlid] = useState<number>();
  const shape = frameOf(sizeOf(image), edit);
  const [wanted, setWanted] = useState(shape.width > shape.height);
  const landscape = edit.ratio && edit.ratio !== 1 ? edit.ratio > 1 : wanted;
  const { flipH, flipV } = edit;
  const { rotation } = slid === undefined ? edit : tilted(edit, slid);
  const pixels = useMemo(
    () => editedPixels(kit, image, { ...UNEDITED, rotation, flipH, flipV }),
    [flipH, flipV, image, rotation],
  );

  const { id } = project;
  useEffect(() => void dispatch(projectChanged(id, Edit.parse(edit))), [dispatch, edit, id]);

  const step = (change: Partial<Step>) => history.step({ ...edit, ...change });
  const shapeTo = (ratio: number) => step({ ratio, cropRect: cropOfRatio(shape, ratio) });
  function orient(wide: boolean) {
    setWanted(wide);
    if (edit.ratio) shapeTo(1 / edit.ratio);
  }
  function tilt(degrees: number) {
    setSlid(undefined);
    step(tilted(edit, degrees));
  }

  const actions = (
    <>
      <UndoRedo history={history} />
      <Button kind="primary" label={frame.next} onPress={() => goToStep(id, 'mount')} />
    </>
  );
  return (
    <Screen title={frame.edit} actions={actions} onBack={() => goToStep(id, 'crop')}>
      <Stage shape={shape}>
        {(size) => (
          <>
            <PixelView pixels={pixels} size={size} />
            <CropBox
              size={size}
              crop={edit.cropRect}
              keepShape={edit.ratio !== null}
              onChange={(cropRect) => step({ cropRect })}
            />
          </>
        )}
      </Stage>
      <View style={styles.tools}>
        <IconButton
          icon={RotateCw}
          label={frame.rotate}
          onPress={() => step({ ...turned(edit), ratio: edit.ratio && 1 / edit.ratio })}
        />
        <IconButton icon={FlipHorizontal} label={frame.flipH} onPress={() => step(flipped(edit, 'flipH'))} />
        <IconButton icon={FlipVertical} label={frame.flipV} onPress={() => step(flipped(edit, 'flipV'))} />
        <Text preset="label" tone="muted" style={styles.orientation}>
          {frame.landscape}
        </Text>
        <Toggle label={frame.landscape} value={landscape} onChange={orient} />
      </View>
      <ChipRow>
        <Chip label={frame.free} selected={edit.ratio === null} onPress={() => step({ ratio: null })} />
        {CROP_RATIOS.map(([short, long]) => {
          const [across, down] = landscape ? [long, short] : [short, long];
          return (
            <Chip
              key={long * 10 + short}
              label={`${across}:${down}`}
              selected={Math.abs((edit.ratio ?? 0) - across / down) < 1e-6}
              onPress={() => shapeTo(across / down)}
            />
          );
        })}
      </ChipRow>
      <View style={styles.tilt}>
        <Slider
          label={frame.tilt}
          value={tiltOf(edit)}
          min={-MAX_TILT}
          max={MAX_TILT}
          step={0.1}
          format={(value) => `${value.toFixed(1)}°`}
          onSlide={setSlid}
          onChange={tilt}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
  orientation: { flex: 1, textAlign: 'right', paddingRight: space.sm },
  tilt: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
