import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Verandah',
  slug: 'verandah',
  scheme: 'verandah',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'au.verandah.app', supportsTablet: true },
  android: { package: 'au.verandah.app', allowBackup: false },
};

export default config;
