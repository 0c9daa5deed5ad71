import { device } from './device';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { hostUri: '127.0.0.1:8081', scheme: 'calligraphy' } },
}));
jest.mock('expo-network', () => require('./device').network);
jest.mock('expo-notifications', () => require('./device').notifications);
jest.mock('expo-media-library', () => require('./device').mediaLibrary);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-camera', () => require('./device').camera);
jest.mock('expo-image-picker', () => require('./device').picker);
jest.mock('expo-image-manipulator', () => require('./device').manipulator);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
  };
});

process.env.EXPO_PUBLIC_API_PORT = new URL(process.env.TEST_BACKEND).port;
const { fetch, Request, Response, Headers, FormData, Blob } = global.nodeWeb;

/** As expo/fetch does, it takes an expo-file-system File as a part. */
class PhoneFormData extends FormData {
  append(name, value) {
    super.append(name, typeof value === 'string' ? value : new Blob([value.bytesSync()]));
  }
}

const phoneFetch = (input, init) => {
  const { url, method } = new Request(input, { method: init?.method });
  device.requests.push(url);
  return device.online
    ? (device.intercept?.(url, init) ?? fetch(url, { method, body: init?.body }))
    : Promise.reject(new TypeError('Network request failed'));
};
const PhoneRequest = class extends Request {
  constructor(url, init) {
    super(url, { method: init?.method });
  }
};
for (const [name, value] of Object.entries({
  fetch: phoneFetch,
  Request: PhoneRequest,
  Response,
  Headers,
  FormData: PhoneFormData,
})) {
  Object.defineProperty(global, name, { value, writable: true, configurable: true });
}

beforeEach(() => {
  // Replies from a real backend arrive when they will, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  return device.reset();
});
