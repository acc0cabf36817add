import type { ExpoConfig } from 'expo/config';

const BRAND_BACKGROUND = '#12261F';
const FACE_ID_REASON = 'Verandah uses Face ID to unlock the app.';

const config: ExpoConfig = {
  name: 'Verandah',
  slug: 'verandah',
  scheme: 'verandah',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'au.verandah.app', supportsTablet: true },
  android: {
    package: 'au.verandah.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // Libraries and the project template declare these; the system's pickers need none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Verandah checks your location when you clock in or out, and at no other time.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Verandah uses the camera to add a photo to a record or message.',
        photosPermission:
          'Verandah opens your photos so that you can add one to a record or message.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BACKGROUND }],
    // React Native Firebase resolves its SDK through Swift Package Manager, which needs this.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    './plugins/withStorageSize',
    './plugins/withFirebase',
  ],
};

export default config;
