import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { files } from '../../store/services/files';
import { launch, layOut, press, storedRecord } from '../support/native/app';
import { device } from '../support/native/device';

async function search(text: string) {
  const box = await screen.findByLabelText('1–8 characters');
  fireEvent.changeText(box, text);
  fireEvent(box, 'submitEditing');
}

it('leaves the field alone while a pinyin keyboard composes', async () => {
  await launch();
  const box = await screen.findByLabelText('1–8 characters');
  fireEvent.changeText(box, '一二三四五六七huang');
  expect(box.props).toMatchObject({ value: '一二三四五六七huang' });
  expect(box.props.maxLength).toBeUndefined();
});

it('finds a glyph by script and master, and zooms inside a screen-sized SVG', async () => {
  await launch();
  await search('永');
  await press('Regular', 'radio');
  await press(/^Test Hand 7/, 'radio');
  await waitFor(() => expect(screen.getAllByTestId('glyph-tile')).toHaveLength(1));
  await press('永, regular script, Test Hand 7, Test locked');
  await screen.findByText('Rice grid');
  layOut();
  expect((await screen.findByTestId('glyph-ink')).props.matrix).toHaveLength(6);
  expect(screen.getByTestId('glyph-stage').props.style.transform).toBeUndefined();
  expect(getByGestureTestId('pinch')).toBeDefined();
});

it('shows favourites and recent searches after a restart offline, and no others', async () => {
  await launch();
  await search('鶴');
  await press(/^鶴, cursive script, attr. Test Hand 5/);
  await press('Add to favourites');
  await waitFor(async () =>
    expect([
      await storedRecord('favourites/glyph-draft-2-vector'),
      (await files.list('lookups')).length,
    ]).toEqual([expect.anything(), 1]),
  );

  device.online = false;
  await launch('/favourites');
  await press(/^鶴, cursive script/);
  await screen.findByRole('button', { name: 'Remove from favourites' });

  await launch();
  await press('鶴');
  await screen.findByRole('button', { name: /^鶴, cursive script, attr/ });
  await search('山');
  await screen.findByText('Connect to search the full dictionary.');
  act(() => device.setOnline(true));
  await screen.findByRole('button', { name: /^山, seal script/ });
});
