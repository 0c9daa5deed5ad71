import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Calligraphy Dictionary',
  slug: 'calligraphy-dictionary',
  scheme: 'calligraphy',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-localization'],
};

export default config;
