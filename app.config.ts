import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';
import { version } from './package.json';

const BACKGROUND_COLOR = '#080C16';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.rampa.app';
const permissionTexts = englishTexts.ios;

const config: ExpoConfig = {
  name: 'Rampa',
  slug: 'rampa',
  scheme: 'rampa',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/brand/app-icon.png',
  locales: { tr: './locales/tr.json', en: './locales/en.json' },
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy the signed-in user's cached data off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon-foreground.png',
      backgroundImage: './assets/brand/adaptive-icon-background.png',
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-video',
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/brand/notification-icon.png', color: '#FF7A5C', defaultChannel: 'orders' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash-logo.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
  ],
};

export default config;
