import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { localDate } from '../../store/model/reminders';
import { DEFAULT_SETTINGS } from '../../store/model/settings';
import { files } from '../../store/services/files';
import { get } from '../support/api';
import { kill, launch, press, storedRecord, storeRecord } from '../support/native/app';
import { device } from '../support/native/device';

it('check 5: each day’s notification names its own work, and a tap opens it once', async () => {
  await launch('/me');
  await press('Daily push', 'switch');
  const late = new Date(2027, 0, 1, 23, 59);
  if (Platform.OS === 'ios') fireEvent(await screen.findByTestId('time-picker'), 'valueChange', {}, late);
  else {
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange({}, late));
    await press('Push time, 08:00');
  }
  await waitFor(() =>
    expect(device.scheduled.filter(({ trigger }) => trigger.date.getHours() === 23).length).toBeGreaterThan(
      40,
    ),
  );
  expect(device.scheduled.length).toBeLessThan(64);

  for (const { content, trigger } of device.scheduled.slice(0, 3)) {
    const { work } = await get(`/daily?date=${localDate(trigger.date)}`);
    expect(content).toMatchObject({
      title: "Today's rubbing",
      body: expect.stringContaining(`${work.master.en} · ${work.titles.en}`),
      data: { workId: work.id },
    });
  }

  const tomorrow = device.scheduled[1];
  kill();
  device.tap(tomorrow);
  const app = await launch();
  await waitFor(() => expect(app.getPathname()).toBe(`/rubbing/${tomorrow.content.data.workId}`));
  const again = await launch();
  await screen.findByText('Characters to start with');
  expect(again.getPathname()).toBe('/');
});

it('says that a denied permission is off', async () => {
  device.allows.notifications = false;
  await storeRecord('settings', { ...DEFAULT_SETTINGS, dailyPushEnabled: true });
  await launch('/me');
  await screen.findByText('Off – allow in Settings.');
  expect(screen.getByRole('switch', { name: 'Daily push' })).not.toBeChecked();
});

it('resumes a download after a lost connection and a restart, and frees its files but not its favourite', async () => {
  await launch('/rubbing/handscroll');
  await press('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  device.intercept = (url) =>
    url.endsWith('-0-2-0.jpg') ? Promise.reject(new TypeError('lost')) : undefined;
  await press('Download for offline');
  await screen.findByRole('button', { name: 'Retry the download' });

  Object.assign(device, { intercept: undefined, requests: [] });
  await launch('/downloads');
  await screen.findByText(/^Downloaded · 0\.\d+ MB/);
  expect(device.requests.filter((url) => url.endsWith('-0-0-0.jpg'))).toEqual([]);

  await press('Remove the download of Test handscroll');
  await waitFor(async () => expect(await files.list('downloads')).toEqual([]));
  expect(await storedRecord('favourites/work-handscroll')).toMatchObject({ kind: 'work' });
});
