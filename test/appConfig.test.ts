import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

const config = JSON.parse(
  execFileSync(process.execPath, ['dev/runExpo.mjs', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production' },
  }),
);
const { ios, android } = config._internal.modResults;

// The development launcher adds this text, and its build script removes it from a release build.
const DEVELOPMENT_ONLY_KEY = 'NSLocalNetworkUsageDescription';
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_ONLY_KEY)
  .sort();

const EXPECTED_PERMISSIONS = {
  ios: ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'],
  android: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
};

function listAndroidPermissions() {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

it('declares only the permissions that the app uses', () => {
  const permissions = Platform.select({ ios: usageKeys, android: listAndroidPermissions() });

  expect(permissions).toEqual(EXPECTED_PERMISSIONS[Platform.OS]);
});

it.each(['tr', 'en'])('has every iOS permission text in %s', (language) => {
  const texts = jest.requireActual(`../${config.locales[language]}`).ios;

  expect(Object.keys(texts).sort()).toEqual(usageKeys);
});
