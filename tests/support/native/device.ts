// Stand-ins for what only a phone has, written from each module's types. They show how the app handles an answer, not that a phone gives it.
const listeners = { network: new Set<Function>(), taps: new Set<Function>() };
const subscribe = (set, listener) => (set.add(listener), { remove: () => set.delete(listener) });

const fresh = () => ({
  online: true,
  requests: [] as string[],
  intercept: undefined,
  allows: { camera: true, photos: true, notifications: true },
  scheduled: [],
  lastTap: null,
  photos: [] as string[],
  picked: undefined,
});

export const device = {
  ...fresh(),
  async reset() {
    Object.assign(device, fresh());
    const { Paths } = require('expo-file-system');
    for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
    await require('@react-native-async-storage/async-storage').clear();
  },
  setOnline(online: boolean) {
    device.online = online;
    listeners.network.forEach((listener) => listener({ isConnected: online }));
  },
  tap({ identifier, content }) {
    device.lastTap = { notification: { date: 1, request: { identifier, content } } };
    listeners.taps.forEach((listener) => listener(device.lastTap));
  },
};

const answer = (what) => ({ granted: device.allows[what], canAskAgain: device.allows[what] });

export const network = {
  getNetworkStateAsync: async () => ({ isConnected: device.online }),
  addNetworkStateListener: (listener) => subscribe(listeners.network, listener),
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => answer('notifications'),
  requestPermissionsAsync: async () => answer('notifications'),
  cancelAllScheduledNotificationsAsync: async () => void (device.scheduled = []),
  scheduleNotificationAsync: async (request) => void device.scheduled.push(request),
  getLastNotificationResponse: () => device.lastTap,
  // Android keeps handing over the launching tap, so this forgets nothing.
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: (listener) => subscribe(listeners.taps, listener),
};

export const mediaLibrary = {
  requestPermissionsAsync: async (writeOnly) => ({ granted: writeOnly && device.allows.photos }),
  Asset: { create: async (uri) => void device.photos.push(uri) },
};

const askCamera = async () => answer('camera');

export const camera = {
  useCameraPermissions: () => [answer('camera'), askCamera, askCamera],
  CameraView({ ref, onCameraReady }) {
    const { useEffect, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => device.picked }));
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  },
};

export const picker = { launchImageLibraryAsync: async () => ({ assets: [device.picked] }) };

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      let { width, height } = device.picked;
      return {
        release() {},
        resize(to) {
          const scale = to.width ? to.width / width : to.height / height;
          [width, height] = [width * scale, height * scale];
        },
        renderAsync: async () => ({
          width,
          height,
          release() {},
          saveAsync: async () => ({ uri, width, height }),
        }),
      };
    },
  },
};
