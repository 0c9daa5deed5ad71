import { CameraView, useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import retry from 'p-retry';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { frame } from '../../store/model/text/frame';
import { Button } from '../ui/Button';
import { Loading, Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SettingsButton } from '../ui/SettingsButton';
import { color, space } from '../ui/tokens';
import { useOnWake } from '../ui/useOnWake';
import { goToStep } from './steps';
import { useIntake } from './useIntake';

export function CaptureScreen() {
  const [permission, ask, check] = useCameraPermissions({ get: false });
  const [asked, setAsked] = useState(false);
  const [camera, setCamera] = useState<'starting' | 'ready' | 'failed'>('starting');
  const view = useRef<CameraView>(null);
  const { busy, take, pick } = useIntake((id) => goToStep(id, 'crop'));
  useEffect(() => void ask().finally(() => setAsked(true)), [ask]);
  // The maker may come back from Settings having allowed it.
  useOnWake(useCallback(() => asked && check().catch(() => {}), [asked, check]));

  // A browser's camera says that it is ready a moment before it has a frame.
  const shoot = () =>
    retry(async () => view.current?.takePictureAsync({ exif: true }), { retries: 4, minTimeout: 150 });

  function finder() {
    if (!asked) return <Loading />;
    if (!permission?.granted) {
      return (
        <Notice icon={CameraOff} title={frame.cameraDenied}>
          <SettingsButton />
        </Notice>
      );
    }
    if (camera === 'failed') return <Notice icon={CameraOff} title={frame.cameraFailed} />;
    return (
      <CameraView
        ref={view}
        ratio="4:3"
        style={styles.finder}
        onCameraReady={() => setCamera('ready')}
        onMountError={() => setCamera('failed')}
      />
    );
  }

  return (
    <Screen title={frame.takePhoto}>
      {finder()}
      <View style={styles.controls}>
        <Button
          icon={Images}
          label={frame.choosePhoto}
          disabled={busy}
          onPress={pick}
          style={styles.button}
        />
        <Button
          kind="primary"
          icon={Camera}
          label={frame.shutter}
          busy={busy}
          disabled={camera !== 'ready'}
          onPress={() => take(shoot())}
          style={styles.button}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  finder: { flex: 1, backgroundColor: color.text },
  controls: { flexDirection: 'row', gap: space.sm, padding: space.lg },
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
