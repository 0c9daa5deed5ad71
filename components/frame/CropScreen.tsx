import { useIsFocused } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { WHOLE_IMAGE, type Corners } from '../../store/model/corners';
import type { Project } from '../../store/model/project';
import { common } from '../../store/model/text/common';
import { frame } from '../../store/model/text/frame';
import { detectCorners, processProject, skipProcessing } from '../../store/processing';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { CornerEditor } from './CornerEditor';
import { Stage } from './Stage';
import { goToMyWorks, goToStep } from './steps';

function useCorners({ sourcePath, corners: saved, step, state }: Project) {
  const [fresh] = useState(step === 'detect' && state === 'draft');
  const [corners, setCorners] = useState(saved);
  const [note, setNote] = useState<'detecting' | 'dragCorners' | 'manual'>(
    fresh ? 'detecting' : 'dragCorners',
  );
  const turn = useRef(0);

  const detect = useCallback(() => {
    const mine = ++turn.current;
    detectCorners(sourcePath).then((found) => {
      if (turn.current !== mine) return;
      setCorners(found ?? WHOLE_IMAGE);
      setNote(found ? 'dragCorners' : 'manual');
    });
  }, [sourcePath]);
  useEffect(() => (fresh ? detect() : undefined), [detect, fresh]);

  return {
    corners,
    note,
    redetect() {
      setNote('detecting');
      detect();
    },
    /** A detection that comes in later must not undo the maker's own corners. */
    move(moved: Corners) {
      turn.current++;
      setCorners(moved);
      if (note === 'detecting') setNote('dragCorners');
    },
  };
}

export function CropScreen({ project }: { project: Project }) {
  const dispatch = useAppDispatch();
  const { corners, note, redetect, move } = useCorners(project);
  const [done, setDone] = useState(false);
  const focused = useIsFocused();
  const { id, state } = project;
  useEffect(() => {
    if (done && focused) goToStep(id, 'edit');
  }, [done, focused, id]);

  async function confirm() {
    const unchanged = project.processedPath && state !== 'failed' && corners === project.corners;
    setDone(unchanged ? true : await dispatch(processProject(project, corners)));
  }
  function keepOriginal() {
    dispatch(skipProcessing(project));
    setDone(true);
  }

  const [processing, failed] = [state === 'processing', state === 'failed'];
  return (
    <Screen
      title={frame.crop}
      onBack={goToMyWorks}
      actions={
        <Button
          kind="quiet"
          icon={ScanLine}
          label={frame.redetect}
          disabled={processing}
          busy={note === 'detecting'}
          onPress={redetect}
        />
      }
    >
      <Stage shape={project.sourceSize}>
        {(size) => <CornerEditor file={project.sourcePath} size={size} corners={corners} onChange={move} />}
      </Stage>
      <View style={styles.controls}>
        <Text role="alert" preset="label" center tone={failed || note === 'manual' ? 'accent' : 'muted'}>
          {failed ? frame.failed : processing ? frame.straightening : frame[note]}
        </Text>
        <View style={styles.buttons}>
          {failed && <Button label={frame.useOriginal} onPress={keepOriginal} style={styles.button} />}
          <Button
            kind="primary"
            label={failed ? common.retry : frame.confirm}
            busy={processing}
            disabled={note === 'detecting'}
            onPress={confirm}
            style={styles.button}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { padding: space.lg, gap: space.md },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
