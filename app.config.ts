import type { ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';
import { version } from './package.json';

const PAPER = '#F7F3EA';
const VERMILION = '#B5382A';
const LANGUAGES = ['en', 'zh-Hans', 'zh-Hant'];
const APP_ID = process.env.APP_ID ?? 'org.example.calligraphydictionary';

const { NSCameraUsageDescription, NSPhotoLibraryUsageDescription, NSPhotoLibraryAddUsageDescription } =
  english.ios;
const camera = { cameraPermission: NSCameraUsageDescription, microphonePermission: false };

const config: ExpoConfig = {
  name: 'Calligraphy Dictionary',
  slug: 'calligraphy-dictionary',
  scheme: 'calligraphy',
  version,
  orientation: 'portrait',
  icon: './assets/brand/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./assets/locales/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/brand/foreground.png', backgroundColor: VERMILION },
    // Without it, Android 12 and later deliver the daily push at about its time, not on it.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  web: { output: 'single', favicon: './assets/brand/seal.png' },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-splash-screen', { image: './assets/brand/seal.png', imageWidth: 112, backgroundColor: PAPER }],
    ['expo-notifications', { icon: './assets/brand/foreground.png', color: VERMILION }],
    ['expo-camera', { ...camera, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...camera, photosPermission: NSPhotoLibraryUsageDescription }],
    [
      'expo-media-library',
      {
        photosPermission: NSPhotoLibraryUsageDescription,
        savePhotosPermission: NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
  ],
};

export default config;
