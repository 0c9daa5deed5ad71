import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { screen, waitFor } from 'expo-router/testing-library';
import { favouritesSlice } from '../../store/favourites';
import { openStore } from '../../store/persistence';
import { projectsSlice } from '../../store/projects';
import { searchRemembered } from '../../store/recents';
import { files } from '../../store/services/files';
import { settingsChanged } from '../../store/settings';
import { launch, press, storedRecord } from '../support/native/app';
import { device } from '../support/native/device';
import release from './release-1.json';

const everything = async () =>
  Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const project = JSON.parse(
  Object.entries(release.records).find(([key]) => key.startsWith('projects/'))[1],
).data;

async function installRelease() {
  await AsyncStorage.multiSet(Object.entries(release.records));
  for (const [path, base64] of Object.entries(release.files))
    await files.write(path, new Uint8Array(Buffer.from(base64, 'base64')));
}

it('opens all that release 1 stored, offline, after the documents folder has moved', async () => {
  await installRelease();
  const moved = new Directory(Paths.cache, 'moved');
  moved.create();
  for (const entry of Paths.document.list()) await entry.move(moved);
  const documents = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  device.online = false;

  const state = (await openStore()).getState();
  expect(state).toMatchObject({
    toast: null,
    settings: { dailyPushTime: '21:30', defaultLibrary: 'hd' },
    recents: [{ query: '永' }],
    projects: { [project.id]: project },
  });
  expect([
    Object.keys(state.favourites).length,
    state.downloads.seal.state,
    state.membership.entitlement.productId,
  ]).toEqual([2, 'done', 'monthly']);
  expect(await files.uri(project.sourcePath)).toContain('/moved/');
  await launch('/favourites');
  await screen.findByRole('button', { name: /^永, seal script/ });
  await launch('/rubbing/seal');
  await screen.findByText('Test Hand 4 · 1 / 2');
  documents.mockRestore();
});

it('writes nothing when the first read fails, and opens on Retry', async () => {
  await installRelease();
  const before = await everything();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk'));
  await launch('/me');
  await screen.findByText('Your saved things could not be read.');
  expect(await everything()).toEqual(before);
  await press('Retry');
  await screen.findByRole('tab', { name: 'Me' });
});

it('opens the other records when some are corrupt or newer, and writes over neither', async () => {
  await installRelease();
  const unreadable = { settings: '{"version":1,"da', 'projects/later': '{"version":2,"data":{}}' };
  await AsyncStorage.multiSet(Object.entries(unreadable));
  const store = await openStore();
  expect([Object.keys(store.getState().projects), store.getState().toast.en]).toEqual([
    [project.id],
    expect.stringContaining('2 saved items'),
  ]);
  store.dispatch(settingsChanged({ language: 'zh-Hant' }));
  await waitFor(async () => expect((await openStore()).getState().settings.language).toBe('zh-Hant'));
  expect(await everything()).toMatchObject(unreadable);
});

it('shows a failed write, and makes it with the next', async () => {
  const store = await openStore();
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('full'));
  store.dispatch(settingsChanged({ grid: 'nine' }));
  await waitFor(() => expect(store.getState().toast.en).toContain('could not be saved'));
  store.dispatch(projectsSlice.actions.projectAdded(project));
  await waitFor(async () => expect((await storedRecord('settings')).grid).toBe('nine'));
});

it('keeps 500 projects, 5,000 favourites and the last 50 searches in small values', async () => {
  const store = await openStore();
  const { createdAt } = project;
  for (let n = 0; n < 500; n++)
    store.dispatch(projectsSlice.actions.projectAdded({ ...project, id: `p${n}` }));
  for (let n = 0; n < 60; n++)
    store.dispatch(
      searchRemembered({
        query: String.fromCodePoint(0x4e00 + n),
        script: 'all',
        library: 'hd',
        calligrapherId: null,
        searchedAt: createdAt,
      }),
    );
  const favourites = Array.from({ length: 5000 }, (_, n) => ({
    id: `glyph-stele-${n}-hd`,
    kind: 'glyph',
    refId: `stele-${n}-hd`,
    createdAt,
  }));
  await AsyncStorage.multiSet(
    favourites.slice(1).map((data) => [`favourites/${data.id}`, JSON.stringify({ version: 1, data })]),
  );
  store.dispatch(favouritesSlice.actions.starred(favourites[0]));
  await waitFor(async () => expect(await storedRecord(`favourites/${favourites[0].id}`)).toBeDefined());

  const state = (await openStore()).getState();
  expect([state.projects, state.favourites, state.recents].map((each) => Object.keys(each).length)).toEqual([
    500, 5000, 50,
  ]);
  const sizes = Object.values(await everything()).map(({ length }) => length);
  expect([Math.max(...sizes) < 10_000, sizes.reduce((sum, size) => sum + size) < 2e6]).toEqual([true, true]);
});
