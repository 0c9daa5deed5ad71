import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Native from 'expo-notifications';
import type { Opened } from '../model/reminders';
import type { Notifications } from './notifications.types';

const CHANNEL = 'daily';
/** Android hands the launching tap to the app again when it is reopened from the recent apps. */
const LAST_TAP_KEY = 'last-notification-tap';

Native.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

let scheduling = Promise.resolve();

export const notifications: Notifications = {
  async permission() {
    const { granted, canAskAgain } = await Native.getPermissionsAsync();
    return granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  },

  ask: async () => (await Native.requestPermissionsAsync()).granted,

  schedule(reminders) {
    const replace = async () => {
      await Native.cancelAllScheduledNotificationsAsync();
      const name = reminders[0]?.title;
      if (name)
        await Native.setNotificationChannelAsync(CHANNEL, {
          name,
          importance: Native.AndroidImportance.DEFAULT,
        });
      for (const { id, at, title, body, workId, pageIndex } of reminders) {
        await Native.scheduleNotificationAsync({
          identifier: id,
          content: { title, body, data: { workId, pageIndex } },
          trigger: { type: Native.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
        });
      }
    };
    return (scheduling = scheduling.then(replace, replace));
  },

  onOpened(listener) {
    let last = AsyncStorage.getItem(LAST_TAP_KEY).catch(() => null);
    function hear({ notification: { date, request } }: Native.NotificationResponse) {
      const tap = `${request.identifier} ${date}`;
      Native.clearLastNotificationResponse();
      last = last.then((before) => {
        if (tap !== before) listener(request.content.data as unknown as Opened);
        return AsyncStorage.setItem(LAST_TAP_KEY, tap).then(
          () => tap,
          () => tap,
        );
      });
    }
    const launching = Native.getLastNotificationResponse();
    if (launching) hear(launching);
    const subscription = Native.addNotificationResponseReceivedListener(hear);
    return () => subscription.remove();
  },
};
