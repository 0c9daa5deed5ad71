import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import sharp from 'sharp';
import { makeStore } from '../../store';
import { WHOLE_IMAGE } from '../../store/model/corners';
import { EXPORT_SIDES } from '../../store/model/project';
import { PROCESS_TIMEOUT_MS, processProject } from '../../store/processing';
import { deleteProject, duplicateProject, selectProjects, startProject } from '../../store/projects';
import { files } from '../../store/services/files';
import { launch, layOut, press, storedRecord, storeRecord } from '../support/native/app';
import { device } from '../support/native/device';

// Shaders run on the CPU here; the browser tests export at the real sizes.
EXPORT_SIDES.free = 120;

const onlyProject = async () =>
  storedRecord((await AsyncStorage.getAllKeys()).find((key) => key.startsWith('projects/')));

beforeEach(async () => {
  const sheet = sharp({ create: { width: 240, height: 160, channels: 3, background: '#eee' } });
  const file = new File(Paths.cache, 'photo.jpg');
  file.write(
    new Uint8Array(
      await sheet.extend({ top: 70, bottom: 70, left: 80, right: 80, background: '#432' }).jpeg().toBuffer(),
    ),
  );
  device.picked = {
    uri: file.uri,
    width: 4000,
    height: 3000,
    exif: { FocalLenIn35mmFilm: 26, GPSLatitude: 31.2 },
  };
});

async function started() {
  const store = makeStore();
  await store.dispatch(startProject(device.picked));
  return [store, selectProjects(store.getState())[0]];
}

it('explains a denied camera, and opens Settings', async () => {
  device.allows.camera = false;
  await launch('/capture');
  await screen.findByText('The camera is needed to photograph your work.');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

it('goes from the camera to the photo library, and loses nothing to a full disk or a refusal', async () => {
  const app = await launch('/capture');
  await press('Capture');
  await screen.findByText('Drag a corner if it is off.');
  expect(await onlyProject()).toMatchObject({ sourceSize: { width: 3000, height: 2250 }, focal35: 26 });
  await press('Confirm');
  await press('Rotate 90°');
  await press('Next');
  await screen.findByText('Suggested');
  layOut();
  await screen.findByTestId('preview');

  const full = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  await press('Save');
  await screen.findByText('Not enough storage');
  expect(await onlyProject()).toMatchObject({ state: 'draft', exportPath: null, rotation: 90 });
  full.mockRestore();

  device.allows.photos = false;
  await press('Save');
  await screen.findByText(/allow the app to add photos/);
  await press('Close');

  device.allows.photos = true;
  await press('Save');
  await waitFor(() => expect(app.getPathname()).toBe('/frame'));
  const { width, height } = await sharp(await new File(device.photos[0]).bytes()).metadata();
  expect([height, width < height, (await onlyProject()).state]).toEqual([120, true, 'ready']);
});

it('fails after 30 s, and after a kill in mid-processing', async () => {
  const [store, project] = await started();
  jest.useFakeTimers();
  device.intercept = (_, { signal }) =>
    new Promise((_done, failed) => signal.addEventListener('abort', failed));
  const processing = store.dispatch(processProject(project, WHOLE_IMAGE));
  await jest.advanceTimersByTimeAsync(PROCESS_TIMEOUT_MS - 1);
  await storeRecord(`projects/${project.id}`, selectProjects(store.getState())[0]);
  await jest.advanceTimersByTimeAsync(1);
  expect([await processing, selectProjects(store.getState())[0].state]).toEqual([false, 'failed']);

  device.intercept = undefined;
  expect((await onlyProject()).state).toBe('processing');
  await launch('/frame');
  await press(/, Failed$/);
  await screen.findByRole('button', { name: 'Retry' });
});

it('frees a deleted project’s files, and not its duplicate’s', async () => {
  const [store, project] = await started();
  await store.dispatch(duplicateProject(project));
  await store.dispatch(deleteProject(project.id));
  const [copy] = selectProjects(store.getState());
  expect([await files.list('projects'), (await files.size(copy.sourcePath)) > 0]).toEqual([[copy.id], true]);
});
